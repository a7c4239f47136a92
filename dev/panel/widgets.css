#panel {
  & .widget {
    display: grid;
    grid-template-columns: repeat(2, minmax(0, 1fr));
    min-height: 130px;
    padding: 10px 6px;
    border-radius: 20px;
    background: #fff;

    & button {
      display: flex;
      flex-direction: column;
      gap: 2px;
      border: 0;
      text-align: left;
    }

    & small {
      margin-top: auto;
    }
  }

  & .countdown {
    display: flex;
    align-items: center;
    justify-content: space-between;
    padding: 14px 16px;
    border: 0;
    border-radius: 20px;
    color: #fff;
    text-align: left;
  }

  & :is(.widget, .countdown) strong {
    display: block;
    font:
      20px 'Fraunces-SemiBold',
      serif;
  }

  & .snapshot {
    max-height: 240px;
    overflow: auto;
  }
}
