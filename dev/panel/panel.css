.phone-frame {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
  background: #dcd8cc;
  color: #1e1c19;
  font-size: 13px;

  & > iframe {
    flex: none;
    width: 390px;
    height: min(844px, 100vh - 40px);
    border: 8px solid #1b1b1b;
    border-radius: 52px;
    background: #f7f4ee;
  }
}

#panel {
  width: 380px;
  height: min(860px, 100vh - 24px);
  overflow-y: auto;

  & details {
    margin-bottom: 8px;
    padding: 12px 16px;
    border-radius: 14px;
    background: #f7f4ee;
  }

  & summary {
    font-size: 14px;
    font-weight: 600;
    cursor: pointer;
  }

  & .section-content {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: 8px;
    margin-top: 10px;
  }

  & :is(.row, label) {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 6px;
  }

  & label {
    justify-content: space-between;
  }

  & :is(button, select, input, textarea) {
    max-width: 100%;
    box-sizing: border-box;
    padding: 5px 10px;
    border: 1px solid #d5cfc1;
    border-radius: 8px;
    background: #fff;
    color: inherit;
    font: inherit;
  }

  & button {
    cursor: pointer;
  }
}
