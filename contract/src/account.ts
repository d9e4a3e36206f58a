import { z } from 'zod';
import { Id, Timestamp } from './common';
import { BodyPhoto } from './photos';
import { Quality } from './tryons';

// prettier-ignore
export const Locale = z.enum([
  'en', 'es', 'fr', 'de', 'it', 'pt', 'nl', 'pl', 'sv', 'da', 'nb',
  'fi', 'tr', 'ru', 'uk', 'ar', 'he', 'hi', 'ja', 'ko', 'zh-Hans', 'zh-Hant',
]);
export type Locale = z.infer<typeof Locale>;

export const SIGN_IN_CODE_LENGTH = 6;
export const Email = z.string().trim().toLowerCase().pipe(z.email().max(254));

/** GET /me, PATCH /me. DELETE /me answers 204. */
export const User = z.object({
  id: Id,
  email: z.string().nullable(),
  locale: Locale,
  defaultQuality: Quality,
  bodyPhoto: BodyPhoto.nullable(),
  createdAt: Timestamp,
});
export type User = z.infer<typeof User>;

export const UserChanges = User.pick({ locale: true, defaultQuality: true }).partial();
export type UserChanges = z.infer<typeof UserChanges>;

/** GET /auth/options: the ways in that this server offers. */
export const SignInOptions = z.object({
  codeDelivery: z.enum(['mail', 'terminal']),
  apple: z.boolean(),
  google: z.object({ webClientId: z.string(), iosClientId: z.string().nullable() }).nullable(),
});
export type SignInOptions = z.infer<typeof SignInOptions>;

/** POST /auth/email/start */
export const EmailStart = z.object({ email: Email });

/** POST /auth/email/verify. The locale seeds a new account. */
export const EmailVerify = z.object({ email: Email, code: z.string().trim().max(32), locale: Locale.optional() });
export type EmailVerify = z.infer<typeof EmailVerify>;

/** POST /auth/nonce. The provider gets its SHA-256 in hex; /auth/oauth gets it raw. */
export const Nonce = z.object({ nonce: z.string() });

/** POST /auth/oauth */
export const OAuthSignIn = z.object({
  provider: z.enum(['apple', 'google']),
  identityToken: z.string().max(8192),
  nonce: z.string().max(256),
  authorizationCode: z.string().max(1024).optional(),
  locale: Locale.optional(),
});
export type OAuthSignIn = z.infer<typeof OAuthSignIn>;

/** POST /auth/sign-out ends it, and answers 204. */
export const Session = z.object({ token: z.string(), user: User });
export type Session = z.infer<typeof Session>;
