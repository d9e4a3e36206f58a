import { MAX_UPLOAD_BYTES, Refusal } from '@tryon/contract';

export const fileTooLarge = (): Refusal =>
  new Refusal('file_too_large', `The file is over the limit of ${MAX_UPLOAD_BYTES / 1024 / 1024} MB.`);

export const emptyFile = (): Refusal => new Refusal('empty_file', 'The file is empty.');
