// The scripts run before anything is installed, so they are JavaScript and import packages only after install().
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const root = join(fileURLToPath(import.meta.url), '../..');

/** @type {(path: string) => any} */
export const readJson = (path) => JSON.parse(readFileSync(join(root, path), 'utf8'));

/**
 * Runs a command line in the project's root, and answers whether it succeeded.
 * Its output goes to stderr, since stdout is the product's.
 * @type {(command: string, variables?: Record<string, string>) => boolean}
 */
export function attempt(command, variables = {}) {
  // An outer `npm pack --dry-run`, `npm install --global` or `npx` would pass its mode on to an inner npm.
  const outerMode = /^npm_config_(dry_run|global|location|prefix|json|omit|call|package)$/i;
  const inherited = Object.fromEntries(Object.entries(process.env).filter(([name]) => !outerMode.test(name)));
  const env = { ...inherited, ...variables };
  return spawnSync(command, { cwd: root, env, shell: true, stdio: ['inherit', 2, 2] }).status === 0;
}

/** @type {(command: string, variables?: Record<string, string>) => void} */
export function run(command, variables) {
  if (attempt(command, variables)) return;
  console.error(`This step failed: ${command}`);
  process.exit(1);
}

/** @type {(...names: string[]) => string | undefined} */
export const findOnPath = (...names) =>
  names
    .flatMap((name) => (process.env.PATH ?? '').split(delimiter).map((folder) => join(folder, name)))
    .find(existsSync);

/**
 * Installs the packages, unless those of the lockfile are there.
 * @type {() => void}
 */
export function install() {
  const record = 'node_modules/.package-lock.json';
  const installed = existsSync(join(root, record)) ? readJson(record).packages : {};
  const upToDate = Object.entries(readJson('package-lock.json').packages).every(
    ([path, { version, optional }]) => !path || optional || installed[path]?.version === version,
  );
  if (upToDate) return;
  console.error('Installing packages…');
  const command = existsSync(join(root, 'node_modules')) ? 'install --no-save' : 'ci';
  run(`npm ${command} --include=dev --no-audit --no-fund --loglevel=error`, { ONNXRUNTIME_NODE_INSTALL: 'skip' });
}
