import { z } from 'zod';

export const ErrorCode = z.enum([
  'invalid_request',
  'unauthorized',
  'not_found',
  'rate_limited',
  'unavailable',
  'storage_full',
  'internal',
  // Sign-in
  'wrong_code',
  'code_expired',
  'invalid_identity_token',
  // Uploads
  'empty_file',
  'file_too_large',
  'too_many_pixels',
  'unsupported_format',
  'damaged_picture',
  'no_garment',
  // Refused before a job exists
  'no_body_photo',
  'no_credits',
  'outfit_conflict',
  // A job's errorCode
  'body_part_not_visible',
  'garment_not_supported',
  'result_rejected',
  'timeout',
  'engine_failed',
  // Links
  'link_unreachable',
  'no_garment_image',
  // Purchases
  'purchases_disabled',
  'subscription_required',
]);
export type ErrorCode = z.infer<typeof ErrorCode>;

export const ErrorBody = z.object({ code: ErrorCode, message: z.string() });
export type ErrorBody = z.infer<typeof ErrorBody>;

/** A failure whose code and cause are fit to show to the user. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}
