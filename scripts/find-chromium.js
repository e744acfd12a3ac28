const { existsSync } = require('node:fs');
const { delimiter, join } = require('node:path');

/** @returns {string | undefined} The system's Chromium. Without one, Playwright uses its own. */
function findChromium() {
  const folders = (process.env.PATH ?? '').split(delimiter);
  // The headless shell opens a page for about a quarter less work.
  const paths = ['chromium-headless-shell', 'chromium', 'chromium-browser'].flatMap((name) =>
    folders.map((folder) => join(folder, name)),
  );
  return process.env.CHROMIUM_PATH ?? paths.find((path) => existsSync(path));
}

module.exports = { findChromium };
