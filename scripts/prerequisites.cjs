// CommonJS, because Playwright loads its configuration with require().
const { existsSync } = require('node:fs');
const which = require('which');

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

/** Relative to the repository root, where npm runs its scripts. */
const PYTHON_PATH = 'server/.venv/bin/python';

function assertServerInstalled() {
  if (!existsSync(PYTHON_PATH)) {
    throw new Error("The server's packages are missing. Run: poetry -C server install");
  }
}

function findChromium() {
  const commands = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : CHROMIUM_COMMANDS;
  const executablePath = commands.map(name => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error('Chromium was not found. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}

module.exports = { PYTHON_PATH, assertServerInstalled, findChromium };
