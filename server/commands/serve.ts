import type { AddressInfo } from 'node:net';
import { offerSamplesSoon } from '../catalogue/samples';
import type { Context } from '../context';
import { rehearseSoon } from '../engine/rehearsal';
import { startHousekeeping } from '../housekeeping';
import { createServer } from '../http/server';
import { isLoopback, type Settings } from '../settings';
import { startWorker } from '../tryons/worker';
import { untilStopped } from './runtime';

export async function serve(context: Context, withWorker: boolean): Promise<void> {
  const { HOST, PORT } = context.settings;
  const api = await createServer(context);
  const stopWorker = withWorker ? await startWorker(context) : undefined;
  await api.listen({ host: HOST, port: PORT }).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'EADDRINUSE' ? new Error(`Port ${PORT} is taken. Set PORT to another.`) : error;
  });
  const stopHousekeeping = startHousekeeping(context);
  const cancelSamples = offerSamplesSoon(context);
  const cancelRehearsal = rehearseSoon(context.engine);
  const stopped = untilStopped();
  console.log(greeting(context.settings, api.server.address() as AddressInfo));

  await stopped;
  cancelSamples();
  cancelRehearsal();
  await Promise.all([api.close(), stopWorker?.(), stopHousekeeping()]);
}

export async function work(context: Context): Promise<void> {
  const stopWorker = await startWorker(context);
  const stopped = untilStopped();
  console.log('Waiting for try-ons.');
  await stopped;
  await stopWorker();
}

function greeting({ HOST, PUBLIC_URL, SMTP_URL }: Settings, { address, family, port }: AddressInfo): string {
  const lines = [`Ai Clothes Try On is at http://${family === 'IPv6' ? `[${address}]` : address}:${port}`];
  if (!SMTP_URL) lines.push('Sign-in codes are printed here.');
  if (!isLoopback(HOST) && !PUBLIC_URL) lines.push('Other machines reach it unencrypted: see docs/deploy.md for TLS.');
  return lines.join('\n');
}
