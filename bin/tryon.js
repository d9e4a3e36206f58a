#!/usr/bin/env node
import { existsSync } from 'node:fs';

// A checkout first brings itself up to date. An installed package has no scripts, and comes built.
if (existsSync(new URL('../scripts/build.js', import.meta.url))) {
  const { buildServer, buildWebApp } = await import('../scripts/build.js');
  await buildServer();
  if (process.argv[2] === 'serve' && !process.env.WEB_DIR) await buildWebApp();
}
await import(new URL('../dist/cli.js', import.meta.url).href);
