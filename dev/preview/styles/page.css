:root {
  color-scheme: light dark;
  --page: light-dark(#dedbd3, #262c36);
  --background: light-dark(#f7f5f1, #11161d);
  --surface: light-dark(#ffffff, #1c232e);
  --surface-muted: light-dark(#edeae4, #283140);
  --text: light-dark(#171c24, #f2f4f7);
  --text-muted: light-dark(#4c5461, #a0a9b8);
  --accent: #ff8a1f;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--page);
  color: var(--text);
  font:
    14px/20px Roboto,
    sans-serif;
}

button,
input,
select,
textarea {
  border: 0;
  padding: 0;
  background: none;
  color: inherit;
  font: inherit;
}

button {
  cursor: pointer;
}

button:active {
  opacity: 0.7;
}

button:disabled {
  opacity: 0.45;
  cursor: default;
}

#preview {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  align-items: flex-start;
  gap: 24px 48px;
  padding: 24px;
}

.device {
  display: grid;
  justify-items: center;
  gap: 16px;
}

.bezel {
  width: max-content;
  border-radius: 42px;
  background: #06070a;
  transform-origin: top left;
}

.bezel.torch-on {
  box-shadow: 0 -12px 70px 14px #fff6cf;
}

.button-row {
  display: flex;
  gap: 8px;
}

.button-row button,
.button-grid button {
  display: flex;
  justify-content: center;
  align-items: center;
  gap: 6px;
  height: 36px;
  padding: 0 14px;
  border-radius: 18px;
  background: var(--surface-muted);
  font-weight: 500;
  white-space: nowrap;
}

.device > .button-row button {
  background: var(--background);
}

.button-grid {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 6px;
  padding: 4px 0 6px;
}

.button-grid .primary {
  grid-column: 1 / -1;
  background: var(--accent);
  color: #211000;
}

.control-panel {
  display: grid;
  gap: 10px;
  width: 360px;
}

.control-panel header {
  display: flex;
  align-items: center;
  gap: 12px;
  padding-bottom: 4px;
}

.control-panel header img {
  width: 40px;
}

.control-panel h1 {
  font-size: 18px;
}

.control-panel p,
.control-group h2 {
  color: var(--text-muted);
  font-size: 12.5px;
}

.control-group {
  padding: 10px 16px 8px;
  border-radius: 20px;
  background: var(--background);
}

.control-group h2 {
  font-weight: 500;
}

.select-row,
.switch-row {
  display: flex;
  justify-content: space-between;
  align-items: center;
  gap: 16px;
  min-height: 36px;
}

.select-row select {
  width: 168px;
  height: 30px;
  padding: 0 8px;
  border-radius: 10px;
  background: var(--surface-muted);
}

.switch-row input {
  flex: none;
  width: 42px;
  height: 24px;
  appearance: none;
  border-radius: 12px;
  background: radial-gradient(circle, #fff 8.5px, transparent 9.5px) left / 24px
    no-repeat #8a919d;
  cursor: pointer;
  transition: background 0.15s;
}

.switch-row input:checked {
  background-color: var(--accent);
  background-position: right;
}
