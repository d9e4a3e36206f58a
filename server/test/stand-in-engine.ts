import { existsSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { Refusal, resultSize } from '@tryon/contract';
import sharp from 'sharp';
import { ordersIn } from './orders';

async function read(bytes) {
  const { refuse } = ordersIn(bytes);
  if (refuse) throw new Refusal(refuse, 'Refused as ordered.');
  const { width, height } = await sharp(bytes)
    .metadata()
    .catch(() => {
      throw new Refusal('unsupported_format', 'This is not a picture.');
    });
  const thumbnail = await sharp(bytes).resize(96).jpeg().toBuffer();
  return { picture: { bytes, type: 'image/jpeg', width, height }, thumbnail, analysis: Buffer.from('analysis') };
}

const hoard = [];

async function obey(order, signal) {
  if (order === 'swell') return hoard.push(Buffer.alloc(600 * 2 ** 20, 1));
  if (order === 'crash') process.kill(process.pid, 'SIGKILL');
  if (order === 'throw') throw new TypeError('A bug in the engine');
  while (order === 'spin');
  if (order === 'hang' || typeof order === 'number') {
    await sleep(order === 'hang' ? 1e9 : order, undefined, { signal }).catch(() => signal.throwIfAborted());
  } else if (order && order !== 'wrong size') throw new Refusal(order, 'Failed as ordered.');
}

/** An engine without models. A test may also replace one of its methods. */
export const standInEngine = () => ({
  async checkPhoto(upload) {
    const reading = await read(upload);
    const { reject, check } = ordersIn(upload);
    await obey(check);
    const { width, height } = reading.picture;
    return reject ? { status: 'rejected', reason: reject, width, height } : { status: 'ready', ...reading };
  },

  studyPhoto: async () => Buffer.from('study'),

  async readGarment(upload, category) {
    const orders = ordersIn(upload);
    const shown = [orders.category ?? 'tops', ...(orders.alternatives ?? [])];
    category ??= shown[0];
    return { ...(await read(upload)), category, alternatives: shown.filter((other) => other !== category) };
  },

  /** Pastes the first garment's picture over the middle of the photo. */
  async dress({ photo, garments, quality }, signal) {
    const { dress: order, gate } = ordersIn(garments[0].picture);
    while (gate && !existsSync(gate)) await sleep(20);
    await obey(order, signal);
    const { width, height } = resultSize(await sharp(photo.picture).metadata(), quality);
    const input = await sharp(garments[0].picture)
      .resize(width >> 1, height >> 1)
      .toBuffer();
    const bytes = await sharp(photo.picture).resize(width, height).composite([{ input }]).jpeg().toBuffer();
    return {
      picture: { bytes, type: 'image/jpeg', width: order === 'wrong size' ? width - 1 : width, height },
      thumbnail: await sharp(bytes).resize(96).jpeg().toBuffer(),
      changedArea: { x: 0.25, y: 0.25, width: 0.5, height: 0.5 },
      photoAnalysis: Buffer.from('study').equals(photo.analysis) ? undefined : Buffer.from('study'),
    };
  },

  /** Pictures of a like mean colour come out alike. */
  async describe(upload) {
    const { thumbnail } = await read(upload);
    const colour = (await sharp(thumbnail).stats()).channels.map(({ mean }) => mean - 127.7);
    return {
      embedding: Float32Array.from(colour, (value) => value / Math.hypot(...colour)),
      attributes: { category: ordersIn(upload).category ?? 'tops', colour: 'blue', pattern: 'plain', style: 'casual' },
      thumbnail,
    };
  },
});
