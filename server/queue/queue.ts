import { EventEmitter } from 'node:events';
import { sql } from 'drizzle-orm';
import { fromDrizzle, PgBoss } from 'pg-boss';
import type { Logger } from 'pino';
import type { Database, Db } from '../database/database';

const TRY_ONS = 'tryons';
const ENDED_CHANNEL = 'tryon_ended';
/** A job whose worker is silent for this long goes to another. It is the least that pg-boss allows. */
const HEARTBEAT_SECONDS = 10;

/** Hands try-ons to workers, and tells every process when one ends. Jobs carry only the try-on's id. */
export interface Queue {
  /** The job exists once the transaction commits. */
  add(tx: Db, tryOnId: string): Promise<void>;
  clear(): Promise<void>;
  /** Answers the way to stop, which waits for the running jobs. */
  work(concurrency: number, handle: (tryOnId: string) => Promise<void>): Promise<() => Promise<void>>;
  /** Listeners hear of it once the transaction commits. */
  announceEnd(tx: Db, tryOnId: string): Promise<void>;
  /** Emits a try-on's id when it ends. An event is lost while the database is unreachable. */
  endings: EventEmitter;
  close(): Promise<void>;
}

export async function openQueue({ queueOptions }: Database, log: Logger): Promise<Queue> {
  const boss = new PgBoss({
    useListenNotify: true,
    // Schedules, flows and the register of instances are not used, and their upkeep would hold up calls.
    schedule: false,
    flowIntervalSeconds: 3600,
    registerInstance: false,
    monitorVacuum: false,
    superviseIntervalSeconds: 5,
    monitorIntervalSeconds: 5,
    ...queueOptions,
  });
  boss.on('error', (err) => log.warn({ err }, 'The queue cannot reach the database'));
  await boss.start();
  // Creating it again would do nothing, but slowly.
  if (!(await boss.getQueue(TRY_ONS)))
    await boss.createQueue(TRY_ONS, {
      notify: true,
      heartbeatSeconds: HEARTBEAT_SECONDS,
      retryLimit: 3,
      retryDelay: 1,
      deleteAfterSeconds: 3600,
    });

  const endings = new EventEmitter().setMaxListeners(0);
  const listener = await boss.getDb().listen?.(
    ENDED_CHANNEL,
    (tryOnId) => endings.emit(tryOnId),
    () => endings.eventNames().forEach((tryOnId) => endings.emit(tryOnId)),
  );

  return {
    add: async (tx, tryOnId) => void (await boss.send(TRY_ONS, { tryOnId }, { db: fromDrizzle(tx, sql) })),
    clear: async () => void (await boss.deleteAllJobs(TRY_ONS)),
    async work(concurrency, handle) {
      const options = { localConcurrency: concurrency, pollingIntervalSeconds: 2, notifyPollingIntervalSeconds: 2 };
      const workerId: string = await boss.work<{ tryOnId: string }>(TRY_ONS, options, async ([job]) =>
        // Without the nudge, a backlog would move one job a poll.
        handle(job.data.tryOnId).finally(() => boss.notifyWorker(workerId)),
      );
      return () => boss.offWork(TRY_ONS, { wait: true });
    },
    announceEnd: async (tx, tryOnId) => void (await tx.execute(sql`select pg_notify(${ENDED_CHANNEL}, ${tryOnId})`)),
    endings,
    async close() {
      await listener?.close();
      await boss.stop();
    },
  };
}
