// Names a missing prerequisite in one line, before the slow checks of `npm test` start.
import { assertServerInstalled, findChromium } from './prerequisites.cjs';

try {
  assertServerInstalled();
  findChromium();
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
