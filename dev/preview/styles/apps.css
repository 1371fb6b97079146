.launcher {
  display: grid;
  grid-template-columns: repeat(4, minmax(0, 84px));
  place-content: end center;
  row-gap: 14px;
  padding-bottom: 40px;
}

.launcher button {
  display: grid;
  justify-items: center;
  gap: 4px;
  font-size: 12px;
}

.launcher img {
  width: 54px;
  height: 54px;
}

.splash {
  background: url('../brim_icon.svg') center / 96px no-repeat;
}

.app-page,
.shade,
.lock-screen {
  display: flex;
  flex-direction: column;
  gap: 12px;
  border: solid transparent;
  border-width: var(--insets);
  padding: 16px;
  overflow: auto;
}

.app-page h2 {
  margin: 4px 4px 8px;
  font-size: 21px;
  font-weight: 500;
}

.app-page .switch-row,
.shade .switch-row,
.media-row,
.app-page .recent-app,
.app-page textarea,
.app-page input[type='password'] {
  flex: none;
  padding: 18px 16px;
  border-radius: 20px;
  outline: none;
  background: var(--surface);
  font-size: 16px;
}

.recent-app {
  display: flex;
  align-items: center;
  gap: 14px;
}

.recent-app img {
  width: 36px;
  height: 36px;
}

.media-status {
  display: flex;
  align-items: center;
  gap: 1px;
}

.app-page textarea {
  height: 160px;
  resize: none;
}

.app-page output {
  margin-top: auto;
  padding: 8px;
  font-size: 52px;
  font-weight: 300;
  line-height: 1;
  text-align: right;
}

.app-summary {
  display: grid;
  justify-items: center;
  gap: 14px;
  margin: auto;
  color: var(--text-muted);
  text-align: center;
  overflow-wrap: anywhere;
}

.app-summary strong {
  color: var(--text);
  font-size: 26px;
  font-weight: 400;
}

.keypad {
  display: grid;
  flex: 0 1 320px;
  grid-template-columns: repeat(4, 1fr);
  gap: 8px;
}

.keypad button {
  border-radius: 40px;
  background: var(--surface-muted);
  font-size: 26px;
}

.keypad button:nth-child(4n) {
  background: #3f7d6b;
  color: #fff;
}

.lock-screen {
  justify-content: space-around;
  align-items: center;
  background-origin: border-box;
}

.lock-screen time {
  font-size: 84px;
  font-weight: 300;
  line-height: 1;
}

.shade {
  background: #0b0e13;
  color: #fff;
  color-scheme: dark;
}

.shade p {
  margin: auto;
  color: var(--text-muted);
}

.lock-screen button,
.shade button {
  align-self: center;
  padding: 14px 28px;
  border-radius: 24px;
  background: rgb(255 255 255 / 18%);
  font-weight: 500;
}

.dialog-scrim {
  display: grid;
  place-items: center;
  background: rgb(0 0 0 / 50%);
}

.dialog {
  display: grid;
  gap: 4px;
  width: 296px;
  padding: 24px;
  border-radius: 28px;
  background: var(--surface);
  text-align: center;
}

.dialog h2,
.dialog p {
  margin-bottom: 14px;
}

.dialog h2 {
  font-size: 19px;
  font-weight: 400;
  line-height: 26px;
}

.dialog button {
  height: 48px;
  border-radius: 12px;
  background: light-dark(#dfebff, #182c4d);
  font-weight: 500;
}
