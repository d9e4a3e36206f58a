// `npm test`: sets up whatever is missing, then runs every suite, or those named: npm test -- unit app
import { installBrowser } from './browser.js';
import { buildServer, buildWebApp } from './build.js';
import { attempt, run } from './project.js';

/** @type {Record<string, () => Promise<boolean>>} */
const SUITES = {
  unit: async () => attempt('npx vitest run'),
  app: async () => attempt('npm test -w app'),
  async browser() {
    installBrowser();
    await buildWebApp();
    return attempt('npx playwright test -c e2e');
  },
};

const chosen = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(SUITES);
if (!chosen.every((name) => name in SUITES)) {
  console.error(`The suites are: ${Object.keys(SUITES).join(', ')}`);
  process.exit(1);
}

await buildServer();
run('node bin/tryon.js download');
const failed = [];
for (const name of chosen) if (!(await SUITES[name]())) failed.push(name);
console.log(failed.length > 0 ? `Failed: ${failed.join(', ')}` : `Passed: ${chosen.join(', ')}`);
process.exit(failed.length > 0 ? 1 : 0);
