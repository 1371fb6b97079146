.screen {
  --bar-color: #171c24;
  position: relative;
  overflow: clip;
  border-radius: 34px;
  background: var(--background);
  color: var(--text);
  color-scheme: light;
  user-select: none;
}

/* The iframe inherits this, and reports it as prefers-color-scheme. */
.screen.dark-mode {
  color-scheme: dark;
}

.screen.light-bars {
  --bar-color: #fff;
}

.layer {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  border: 0;
}

.wallpaper {
  padding: var(--insets);
  background:
    radial-gradient(90% 55% at 10% 98%, #f59a62, transparent),
    radial-gradient(85% 50% at 100% 45%, #9068d0, transparent),
    linear-gradient(160deg, #28457f, #474a9c 45%, #6b5694);
  color: #fff;
}

.status-bar {
  position: absolute;
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  gap: 5px;
  height: var(--status-bar-height);
  padding: 0 22px;
  color: var(--bar-color);
  font-size: 13px;
  font-weight: 500;
  pointer-events: none;
}

.status-bar.indented {
  padding-left: 48px;
}

.status-bar time {
  flex: 1;
}

.home-bar {
  position: absolute;
  bottom: 0;
  left: calc(50% - 52px);
  width: 104px;
  height: 18px;
  color: var(--bar-color);
}

.home-bar::after {
  content: '';
  display: block;
  height: 4px;
  border-radius: 2px;
  background: currentColor;
  opacity: 0.55;
}

.cutout {
  position: absolute;
  border-radius: 50%;
  background: radial-gradient(circle, #1b2a4a 2px, #000 5px);
  pointer-events: none;
}

.cutout:not(.wide_notch) {
  scale: 0.85;
}

.cutout.wide_notch.rotation-0 {
  border-radius: 0 0 18px 18px;
}

.cutout.wide_notch.rotation-90 {
  border-radius: 0 18px 18px 0;
}

.cutout.wide_notch.rotation-270 {
  border-radius: 18px 0 0 18px;
}

.zone {
  position: absolute;
  cursor: pointer;
  touch-action: none;
}

.zone.highlighted {
  border: 1.5px solid;
  border-radius: 999px;
  background: color-mix(in srgb, currentColor 22%, transparent);
}

.capsule {
  position: absolute;
  display: flex;
  align-items: center;
  gap: 5px;
  max-width: 100px;
  padding: 0 8px;
  border: 1.5px solid transparent;
  border-radius: 999px;
  font-size: 13px;
  font-weight: 500;
  font-variant-numeric: tabular-nums;
  touch-action: none;
}

.capsule.right {
  translate: -100%;
}

.toast {
  position: absolute;
  inset: auto 24px 96px;
  width: fit-content;
  margin: auto;
  display: flex;
  align-items: center;
  gap: 10px;
  max-width: 296px;
  padding: 11px 17px;
  border: 1px solid;
  border-radius: 24px;
  overflow-wrap: anywhere;
  pointer-events: none;
}

.toast svg {
  flex: none;
}

.screenshot-flash {
  background: #fff;
  opacity: 0;
  animation: flash 0.4s;
  pointer-events: none;
}

@keyframes flash {
  from {
    opacity: 0.9;
  }
}
