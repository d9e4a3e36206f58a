import type { Logger } from 'pino';
import { openDatabase, type Db, type Role } from './database/database';
import type { StoppableEngine } from './engine/pool';
import { createLog } from './log';
import { createMailer, type Mailer } from './mail/mailer';
import { openQueue, type Queue } from './queue/queue';
import type { Settings } from './settings';
import { openStorage, type Storage } from './storage/storage';

/** Everything a service may touch outside itself. */
export interface Context {
  settings: Settings;
  log: Logger;
  db: Db;
  storage: Storage;
  queue: Queue;
  mailer: Mailer;
  engine: StoppableEngine;
}

export interface Terminal {
  write(text: string): void;
}

export async function openContext(
  settings: Settings,
  engine: StoppableEngine,
  role: Role,
  terminal: Terminal = process.stdout,
): Promise<Context & { close(): Promise<void> }> {
  const log = createLog(settings, terminal);
  const database = await openDatabase(settings, log, role);
  const storage = await openStorage(settings);
  const queue = await openQueue(database, log);
  return {
    settings,
    log,
    db: database.db,
    storage,
    queue,
    mailer: await createMailer(settings, terminal),
    engine,
    async close() {
      await queue.close();
      await database.close();
    },
  };
}
