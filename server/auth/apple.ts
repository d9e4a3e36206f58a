import { importPKCS8, SignJWT } from 'jose';
import { z } from 'zod';
import type { Settings } from '../settings';

export const APPLE_ISSUER = 'https://appleid.apple.com';
const TIMEOUT_MS = 10_000;

/** What Apple needs back when an account is deleted. An identity token cannot be revoked. */
export interface AppleGrant {
  clientId: string;
  refreshToken: string;
}

export async function redeemAppleCode(settings: Settings, clientId: string, code: string): Promise<AppleGrant> {
  const reply = await callApple(settings, '/auth/token', clientId, { grant_type: 'authorization_code', code });
  return { clientId, refreshToken: z.object({ refresh_token: z.string() }).parse(await reply.json()).refresh_token };
}

export async function revokeAppleGrant(settings: Settings, { clientId, refreshToken }: AppleGrant): Promise<void> {
  await callApple(settings, '/auth/revoke', clientId, { token: refreshToken, token_type_hint: 'refresh_token' });
}

async function callApple(
  settings: Settings,
  path: string,
  clientId: string,
  form: Record<string, string>,
): Promise<Response> {
  const reply = await fetch(new URL(path, settings.APPLE_URL), {
    method: 'POST',
    body: new URLSearchParams({ ...form, client_id: clientId, client_secret: await clientSecret(settings, clientId) }),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  if (!reply.ok) throw new Error(`Apple answered ${path} with ${reply.status}`);
  return reply;
}

async function clientSecret(
  { APPLE_TEAM_ID, APPLE_KEY_ID, APPLE_PRIVATE_KEY }: Settings,
  clientId: string,
): Promise<string> {
  if (!APPLE_PRIVATE_KEY) throw new Error("APPLE_PRIVATE_KEY is not set, so Apple's tokens cannot be revoked");
  return new SignJWT({ iss: APPLE_TEAM_ID, sub: clientId, aud: APPLE_ISSUER })
    .setProtectedHeader({ alg: 'ES256', kid: APPLE_KEY_ID })
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(await importPKCS8(APPLE_PRIVATE_KEY.replaceAll('\\n', '\n'), 'ES256'));
}
