import { readFile, stat, writeFile } from 'node:fs/promises';
import { extname, resolve } from 'node:path';
import {
  MAX_UPLOAD_BYTES,
  MIN_PHOTO_SIDE,
  OUTFIT_SIZE,
  Refusal,
  type Quality,
  type RejectReason,
} from '@tryon/contract';
import sharp from 'sharp';
import type { EncodedPicture } from '../../engine/engine';
import { emptyFile, fileTooLarge } from '../pictures/limits';
import { readSettings } from '../settings';
import { refuseConflict } from '../tryons/outfit';
import type { EngineSource } from './runtime';

const FORMATS: Record<string, 'jpeg' | 'png' | 'webp'> = {
  '.jpg': 'jpeg',
  '.jpeg': 'jpeg',
  '.png': 'png',
  '.webp': 'webp',
};
const REJECTIONS: Record<RejectReason, string> = {
  too_small: `Its short side is under ${MIN_PHOTO_SIDE} px.`,
  no_person: 'It shows no person.',
  no_face: 'It shows no face.',
  no_body: 'It shows too little of the body.',
  multiple_people: 'It shows more than one person.',
  not_facing_camera: 'The person does not face the camera.',
};

export async function dress(
  source: EngineSource,
  personFile: string,
  garmentFiles: string[],
  { out, quality }: { out: string; quality: Quality },
): Promise<void> {
  const format = FORMATS[extname(out).toLowerCase()];
  if (!format) throw new Refusal('invalid_request', '--out must end in .jpg, .png or .webp.');
  if (garmentFiles.length > OUTFIT_SIZE.max)
    throw new Refusal('invalid_request', `An outfit has at most ${OUTFIT_SIZE.max} garments.`);
  const files = [personFile, ...garmentFiles];
  if (files.some((file) => resolve(file) === resolve(out)))
    throw new Refusal('invalid_request', `--out would overwrite ${out}, which is one of the pictures.`);
  const [person, ...uploads] = await Promise.all(files.map((file) => about(file, readPicture(file))));

  const { MODELS_DIR } = readSettings(process.env);
  await source.prepare(MODELS_DIR);
  const engine = await source.load(MODELS_DIR);
  const photo = await about(personFile, engine.checkPhoto(person));
  if (photo.status === 'rejected') throw new Error(`${photo.reason}: ${personFile}: ${REJECTIONS[photo.reason]}`);
  const garments = [];
  for (const [index, name] of garmentFiles.entries()) {
    const { picture, analysis, category } = await about(name, engine.readGarment(uploads[index]));
    garments.push({ picture: picture.bytes, analysis, category, name });
  }
  refuseConflict(garments);

  const { picture } = await about(
    personFile,
    engine.dress({ photo: { ...photo, picture: photo.picture.bytes }, garments, quality }),
  );
  await about(out, writeFile(out, await inFormat(picture, format)));
  console.log(`${out} (${picture.width} x ${picture.height})`);
}

async function readPicture(file: string): Promise<Buffer> {
  if ((await stat(file)).size > MAX_UPLOAD_BYTES) throw fileTooLarge();
  const bytes = await readFile(file);
  if (bytes.length === 0) throw emptyFile();
  return bytes;
}

const inFormat = async ({ bytes, type }: EncodedPicture, format: (typeof FORMATS)[string]): Promise<Uint8Array> =>
  type === `image/${format}`
    ? bytes
    : sharp(bytes)
        .toFormat(format, format === 'png' ? {} : { quality: 95 })
        .toBuffer();

/** Names the file in whatever goes wrong with it. */
function about<Result>(file: string, work: Promise<Result>): Promise<Result> {
  return work.catch((error: NodeJS.ErrnoException) => {
    if (error instanceof Refusal) throw new Refusal(error.code, `${file}: ${error.message}`);
    if (error.code === 'ENOENT') throw new Refusal('not_found', `${file}: There is no such file or folder.`);
    throw new Refusal(error.syscall ? 'invalid_request' : 'engine_failed', `${file}: ${error.message}`);
  });
}
