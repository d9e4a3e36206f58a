import type { ResolvedLink } from '@tryon/contract';
import { Piscina } from 'piscina';
import { workerEntry } from '../paths';
import type { Page } from './page/read-page';

const TIMEOUT_MS = 20_000;

export interface PageReader {
  read(page: Page): Promise<ResolvedLink | undefined>;
  close(): Promise<void>;
}

/** Reads pages in threads, where a huge or hostile one holds up no other call and can be stopped. */
export function createPageReader(): PageReader {
  const threads = new Piscina<Page, ResolvedLink | undefined>({
    ...workerEntry(import.meta.url, 'page-worker'),
    minThreads: 0,
    maxThreads: 2,
    maxQueue: 50,
    idleTimeout: 60_000,
    resourceLimits: { maxOldGenerationSizeMb: 400 },
  });
  return {
    read: (page) => threads.run(page, { signal: AbortSignal.timeout(TIMEOUT_MS) }),
    close: () => threads.destroy(),
  };
}
