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
  background: rgb(0 0 0 / 30%);
}
