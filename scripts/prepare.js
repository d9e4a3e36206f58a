// npm runs this before it packs the project or installs it from git, and then the package must be built.
// It also runs it for `npx tryon` and for a plain install in the checkout, which build when they are used.
import { realpathSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { buildServer, buildWebApp } from './build.js';
import { root } from './project.js';

const { npm_command: command, npm_config_local_prefix: project = root } = process.env;
const installsCheckout = command !== 'pack' && command !== 'publish' && realpathSync(project) === root;

if (command !== 'exec' && !installsCheckout) {
  rmSync(join(root, 'dist'), { recursive: true, force: true });
  await buildServer();
  await buildWebApp();
}
