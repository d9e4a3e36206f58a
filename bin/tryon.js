#!/usr/bin/env -S MALLOC_ARENA_MAX=2 MALLOC_MMAP_THRESHOLD_=1048576 node --max-semi-space-size=4
// Those settings keep a busy server about 130 MB smaller, and cannot be made once it runs.
// So `npm start` runs this file itself, and falls back on plain node where the shell has no exec.
import { existsSync } from 'node:fs';

// A checkout first brings itself up to date. An installed package has no scripts, and comes built.
if (existsSync(new URL('../scripts/build.js', import.meta.url))) {
  const { buildServer, buildWebApp } = await import('../scripts/build.js');
  await buildServer();
  if (process.argv[2] === 'serve' && !process.env.WEB_DIR) await buildWebApp();
}
await import(new URL('../dist/cli.js', import.meta.url).href);
