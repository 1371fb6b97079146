const which = require('which');

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const CHROMIUM_ARGS = [
  '--disable-gpu',
  '--disable-quic',
  '--no-first-run',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
];

/** Returns the path of Chromium from CHROMIUM_PATH, or else from PATH. */
function findChromium() {
  const {CHROMIUM_PATH} = process.env;
  const candidates = CHROMIUM_PATH ? [CHROMIUM_PATH] : EXECUTABLE_NAMES;
  const path = candidates
    .map(candidate => which.sync(candidate, {nothrow: true}))
    .find(Boolean);
  if (!path) {
    throw new Error(
      `Chromium was not found (tried ${candidates.join(', ')}). ` +
        'Add it to PATH, or set CHROMIUM_PATH to its executable.',
    );
  }
  return path;
}

module.exports = {CHROMIUM_ARGS, findChromium};
