@font-face {
  font-family: 'Fraunces-SemiBold';
  src: url('../../assets/fonts/Fraunces-SemiBold.ttf');
}

/* Inter stands in for the system font, under a name from react-native-web's default font stack. */
@font-face {
  font-family: 'Segoe UI';
  font-weight: 100 900;
  src: url('@fontsource-variable/inter/files/inter-latin-wght-normal.woff2');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  font-family: 'Segoe UI', sans-serif;
}

#root {
  display: flex;
  flex-direction: column;
  overflow: hidden;
}

/* Phones draw no focus ring around a text input and no persistent scroll bar. */
body:not(.phone-frame) * {
  scrollbar-width: none;
}

body:not(.phone-frame) :is(input, textarea) {
  outline: none;
}

/* A phone's multiline input grows with its text. */
textarea {
  field-sizing: content;
}

/* Gives react-native-web's switch the shape of the phone's. */
div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;

  & > div:first-child {
    height: 100%;
    border-radius: 16px !important;
  }

  & > div:nth-child(2) {
    width: 27px !important;
    height: 27px !important;
    margin-top: 2px;
    margin-left: 2px !important;
    background-color: #fff !important;
  }

  &:has(> input:checked) > div:nth-child(2) {
    margin-left: -29px !important;
  }

  &:has(> input:not(:checked)) > div:first-child {
    background-color: rgb(120 120 128 / 32%) !important;
  }
}

.system-picker {
  padding: 16px;
  border: 0;
  border-radius: 20px;
  font: inherit;
  font-size: 22px;
}
