/* The safe area is measured from an element padded by env(), which is 0 on a computer. */
body > div[style*='safe-area-inset-top'] {
  padding-top: 50px !important;
  padding-bottom: 22px !important;
}

/* Phones draw no focus outline around a text field and reserve no space for a scroll bar. */
input,
textarea {
  outline: none;
}

div {
  scrollbar-width: none;
}

/* On a phone, a multiline field grows with its text. */
textarea {
  field-sizing: content;
}

/* On a phone, a Text in a row wraps a long word instead of growing to fit it. */
:where(div[dir]) {
  min-width: 0;
}

/* With `hidden`, focusing a control in a sheet that is still off screen would scroll the app. */
#root,
div[style*='overflow: hidden']:has([role='dialog']) {
  overflow: clip !important;
}

/* react-native-web draws a Switch as a track, a thumb and an input, at half a phone's size. */
div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;
}

div:has(> input[role='switch']) > :nth-child(1) {
  height: 100% !important;
  border-radius: 16px !important;
}

div:has(> input[role='switch']) > :nth-child(2) {
  width: 27px !important;
  height: 27px !important;
  margin: 2px !important;
  background: #ffffff !important;
}

div:has(> input[role='switch']:checked) > :nth-child(2) {
  margin-inline-start: -29px !important;
}
