import { MAX_UPLOAD_BYTES, Refusal } from '@tryon/contract';
import type { FastifyRequest } from 'fastify';
import { emptyFile, fileTooLarge } from '../pictures/limits';

export interface Upload {
  bytes: Buffer;
  fields: Record<string, unknown>;
}

/** Room for the fields and boundaries around the file. */
const FORM_OVERHEAD_BYTES = 64 * 1024;
const LIMITS = { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 16, fieldSize: 4096 };

/** Reads a multipart form with one picture in the field `file`. */
export async function readUpload(request: FastifyRequest): Promise<Upload> {
  if (Number(request.headers['content-length']) > MAX_UPLOAD_BYTES + FORM_OVERHEAD_BYTES) throw fileTooLarge();
  let bytes: Buffer | undefined;
  const fields: Upload['fields'] = {};
  try {
    for await (const part of request.parts({ limits: LIMITS })) {
      if (part.type === 'field') {
        if (part.value !== '') fields[part.fieldname] = part.value;
        continue;
      }
      const content = await part.toBuffer();
      // toBuffer() sometimes answers a cut file without throwing.
      if (part.file.truncated) throw fileTooLarge();
      if (part.fieldname === 'file') bytes = content;
    }
  } catch (error) {
    if (error instanceof Refusal) throw error;
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) throw fileTooLarge();
    throw new Refusal('invalid_request', `The multipart form cannot be read: ${(error as Error).message}.`);
  }
  if (!bytes) throw new Refusal('invalid_request', 'Send the picture in a multipart field named "file".');
  if (bytes.length === 0) throw emptyFile();
  return { bytes, fields };
}
