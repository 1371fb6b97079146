import {APP_GLYPHS} from './app_glyphs';

function createIconUri(glyph, color) {
  const svg =
    '<svg xmlns="http://www.w3.org/2000/svg" width="96" height="96" viewBox="0 0 48 48">' +
    `<circle cx="24" cy="24" r="24" fill="${color}"/>` +
    '<g transform="translate(12 12)" fill="none" stroke="#fff" stroke-width="2" ' +
    `stroke-linecap="round" stroke-linejoin="round">${glyph}</g></svg>`;
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}

export const SAMPLE_APPS = [
  ['calculator', 'Calculator', '#3F7D6B'],
  ['calendar', 'Calendar', '#3B78E7'],
  ['camera', 'Camera', '#59606E'],
  ['mail', 'Mail', '#D9483B'],
  ['maps', 'Maps', '#2E9E5B'],
  ['messages', 'Messages', '#2F8FDD'],
  ['music', 'Music', '#E0457B'],
  ['weather', 'Weather', '#E59A1A'],
  ['browser', 'Browser', '#5B5FD6'],
  ['textPad', 'Text Pad', '#17909B'],
  ['settings', 'Settings', '#6B7686'],
].map(([name, label, color]) => ({
  packageName: `com.example.${name.toLowerCase()}`,
  label,
  iconUri: createIconUri(APP_GLYPHS[name], color),
}));

export const buildApps = count =>
  Array.from({length: count}, (_, index) => {
    const {label, iconUri} = SAMPLE_APPS[index % SAMPLE_APPS.length];
    return {
      packageName: `com.example.app${index + 1}`,
      label: `${label} ${index + 1}`,
      iconUri,
    };
  });
