import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { locate } from '../engine/models/weights';

const root = dirname(locate('#root/package.json'));

/** A path inside the checkout or the installed package. */
export const packagePath = (path: string): string => join(root, path);

export interface WorkerEntry {
  filename: string;
  execArgv: string[];
}

/** How to start the `NAME-worker.ts` that lies beside a module. The build makes each such file an entry point. */
export function workerEntry(moduleUrl: string, name: `${string}-worker`): WorkerEntry {
  const fromSource = moduleUrl.endsWith('.ts');
  return {
    filename: fileURLToPath(new URL(`${name}.${fromSource ? 'ts' : 'js'}`, moduleUrl)),
    execArgv: fromSource ? ['--import', 'tsx'] : [],
  };
}
