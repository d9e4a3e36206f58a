import { z } from 'zod';
import { Id, PicturePath } from './common';

export const MAX_UPLOAD_BYTES = 15 * 1024 * 1024;
export const MAX_UPLOAD_PIXELS = 210_000_000;
export const MAX_STORED_SIDE = 4096;
export const MIN_PHOTO_SIDE = 512;

export const RejectReason = z.enum([
  'too_small',
  'no_person',
  'no_face',
  'no_body',
  'multiple_people',
  'not_facing_camera',
]);
export type RejectReason = z.infer<typeof RejectReason>;

/** POST /photos. A rejected photo is not kept, so it has no pictures. */
export const BodyPhoto = z.object({
  id: Id,
  width: z.number().int(),
  height: z.number().int(),
  status: z.enum(['checking', 'ready', 'rejected']),
  rejectReason: RejectReason.nullable(),
  imageUrl: PicturePath.nullable(),
  thumbnailUrl: PicturePath.nullable(),
});
export type BodyPhoto = z.infer<typeof BodyPhoto>;
