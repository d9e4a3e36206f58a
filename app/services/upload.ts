import { MAX_UPLOAD_BYTES, Refusal } from '@tryon/contract';
import type { z } from 'zod';
import type { PickedPicture } from '../types/pictures';
import { request } from './api';
import { filePart } from './filePart';
import { convertForUpload } from './pictureEditing';

export async function upload<Answer>(
  schema: z.ZodType<Answer>,
  path: string,
  picture: PickedPicture,
  { fields = {}, signal }: { fields?: Record<string, string>; signal?: AbortSignal } = {},
): Promise<Answer> {
  const file = await filePart(await convertForUpload(picture));
  if (file.size > MAX_UPLOAD_BYTES) throw new Refusal('file_too_large', `The file has ${file.size} bytes`);
  const body = new FormData();
  for (const [name, value] of Object.entries(fields)) body.append(name, value);
  body.append('file', file);
  return request(schema, path, { method: 'POST', body, signal });
}
