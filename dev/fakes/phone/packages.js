export const PACKAGES = {
  brim: 'app.brim.shortcuts',
  launcher: 'com.example.launcher',
  recents: 'com.example.recents',
  browser: 'com.example.browser',
  settings: 'com.example.settings',
  dialer: 'com.example.dialer',
  messages: 'com.example.messages',
  contacts: 'com.example.contacts',
  calculator: 'com.example.calculator',
  textPad: 'com.example.textpad',
};
