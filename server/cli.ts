import { SingleBar } from 'cli-progress';
import { downloadWeights } from '../engine/models/weights';
import { runProgram } from './commands/program';
import { workerEntry } from './paths';

const megabytes = (bytes: number): number => Math.round(bytes / 1e6);

async function downloadWithProgress(modelsDir: string): Promise<void> {
  const bar = new SingleBar({ format: 'Downloading the model [{bar}] {value} of {total} MB', noTTYOutput: true });
  await downloadWeights(modelsDir, (received, total) => {
    if (!bar.isActive) bar.start(megabytes(total), 0);
    bar.update(megabytes(received));
  }).finally(() => bar.stop());
}

await runProgram({
  entry: workerEntry(import.meta.url, 'engine-worker'),
  prepare: downloadWithProgress,
  load: async (modelsDir) => (await import('#engine')).loadEngine(modelsDir),
});
