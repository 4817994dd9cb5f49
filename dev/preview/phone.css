@import './fonts.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#root {
  display: flex;
}

/* A phone draws no scroll bars at rest and no focus ring around a text field. */
* {
  scrollbar-width: none;
}
input,
textarea {
  outline: none;
}

/* A phone falls back to its sans-serif system font, and grows a multiline input with its text. */
#root * {
  font-family: Inter, sans-serif !important;
}
textarea {
  field-sizing: content;
}
