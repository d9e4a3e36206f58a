// The `tryon` command with the stand-in engine: npx tsx server/test/cli.ts serve
import { runProgram } from '../commands/program';
import { workerEntry } from '../paths';

await runProgram({
  entry: workerEntry(import.meta.url, 'stand-in-worker'),
  prepare: async () => {},
  load: async () => (await import('./stand-in-engine')).standInEngine(),
});
