@import '../fonts.css';

/* The iframe is transparent only while its color scheme matches its element's. */
html {
  color-scheme: light dark;
}

html,
body {
  height: 100%;
  margin: 0;
  overflow: clip;
}

* {
  scrollbar-width: none;
}

/* Android draws Roboto whatever fonts the computer has. */
html * {
  font-family: Roboto, sans-serif !important;
  user-select: none;
}

input,
textarea {
  outline: none;
  user-select: text;
}

/* A multiline field on Android grows with its text. */
textarea {
  field-sizing: content;
}

.activity-window,
.card-window {
  position: fixed;
  inset: 0;
  display: flex;
  flex-direction: column;
}

.activity-window {
  background: light-dark(#f7f5f1, #11161d);
}

.card-window {
  z-index: 10000;
  background: rgb(0 0 0 / 40%);
}

.keyboard {
  position: fixed;
  inset: auto 0 0;
  z-index: 10001;
  height: var(--keyboard-height);
  background: light-dark(#dfe2e8, #20242b);
  cursor: pointer;
}

.keyboard div {
  display: flex;
  gap: 5px;
  box-sizing: border-box;
  height: 25%;
  padding: 8px 5px 0;
}

.keyboard span {
  flex: 1;
  border-radius: 6px;
  background: light-dark(#f6f7f9, #363c46);
}

/* The space bar. */
.keyboard div:last-child span:nth-child(3) {
  flex: 4;
}

/* react-native-gesture-handler would block scrolling that starts on a slider. */
[role='slider'] {
  touch-action: pan-y !important;
}
