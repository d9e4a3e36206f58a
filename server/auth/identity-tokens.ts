import { Email, Refusal, type OAuthSignIn, type Session } from '@tryon/contract';
import { and, eq, gt, lt } from 'drizzle-orm';
import { createRemoteJWKSet, errors, jwtVerify, type JWTPayload, type JWTVerifyGetKey } from 'jose';
import type { Context } from '../context';
import type { Db } from '../database/database';
import { secondsAgo } from '../database/rows';
import type { Settings } from '../settings';
import { APPLE_ISSUER, redeemAppleCode, type AppleGrant } from './apple';
import { nonces } from './schema';
import { newSecret, sha256 } from './secrets';
import { startSession } from './sessions';

const NONCE_SECONDS = 15 * 60;

interface Provider {
  keys: JWTVerifyGetKey;
  issuer: string[];
  audience: string[];
}
type Providers = Record<OAuthSignIn['provider'], Provider>;

/** The key sets are fetched on first use, cached, and fetched again for a key that they lack. */
export function identityProviders(settings: Settings): Providers {
  return {
    apple: {
      keys: createRemoteJWKSet(new URL('/auth/keys', settings.APPLE_URL)),
      issuer: [APPLE_ISSUER],
      audience: settings.APPLE_CLIENT_IDS,
    },
    google: {
      keys: createRemoteJWKSet(new URL(settings.GOOGLE_KEYS_URL)),
      issuer: ['https://accounts.google.com', 'accounts.google.com'],
      audience: settings.GOOGLE_WEB_CLIENT_ID
        ? [settings.GOOGLE_WEB_CLIENT_ID, settings.GOOGLE_IOS_CLIENT_ID].filter((id) => id !== undefined)
        : [],
    },
  };
}

export async function issueNonce(db: Db): Promise<string> {
  const nonce = newSecret();
  await db.insert(nonces).values({ hash: sha256(nonce) });
  return nonce;
}

export async function removeOldNonces({ db }: Context): Promise<void> {
  await db.delete(nonces).where(lt(nonces.createdAt, secondsAgo(NONCE_SECONDS)));
}

export async function signInWithToken(context: Context, providers: Providers, request: OAuthSignIn): Promise<Session> {
  const claims = await verify(providers[request.provider], request.identityToken);
  const hash = sha256(request.nonce);
  const issued = and(eq(nonces.hash, hash), gt(nonces.createdAt, secondsAgo(NONCE_SECONDS)));
  if (claims.nonce !== hash || (await context.db.delete(nonces).where(issued).returning()).length === 0) {
    throw new Refusal('invalid_identity_token', 'The nonce is wrong, used or expired. Sign in again.');
  }
  return startSession(context, {
    authSubject: `${request.provider}:${claims.sub}`,
    // Apple sends email_verified as a boolean or as a string.
    email: String(claims.email_verified) === 'true' ? Email.safeParse(claims.email).data : undefined,
    locale: request.locale,
    appleGrant: await appleGrantOf(context, request, String(claims.aud)),
  });
}

async function verify({ keys, issuer, audience }: Provider, token: string): Promise<JWTPayload> {
  if (audience.length === 0) throw new Refusal('invalid_request', 'This server does not offer that way to sign in.');
  try {
    const rules = { algorithms: ['RS256'], issuer, audience, requiredClaims: ['sub', 'exp'], clockTolerance: 30 };
    return (await jwtVerify(token, keys, rules)).payload;
  } catch (cause) {
    const keysUnreachable = !(cause instanceof errors.JOSEError) || /GENERIC|JWKS_(TIMEOUT|INVALID)/.test(cause.code);
    if (keysUnreachable) throw new Refusal('unavailable', 'The sign-in provider cannot be reached.', { cause });
    throw new Refusal('invalid_identity_token', `The identity token was refused: ${(cause as Error).message}.`);
  }
}

/** The identity is proven by now, so a failure here does not stop the sign-in. */
async function appleGrantOf(context: Context, request: OAuthSignIn, clientId: string): Promise<AppleGrant | undefined> {
  if (request.provider !== 'apple' || !request.authorizationCode) return undefined;
  return redeemAppleCode(context.settings, clientId, request.authorizationCode).catch((err: unknown) => {
    context.log.error({ err }, "Apple's authorization code could not be redeemed");
    return undefined;
  });
}
