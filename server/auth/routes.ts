import { EmailStart, EmailVerify, Nonce, OAuthSignIn, Session, SignInOptions } from '@tryon/contract';
import type { Context } from '../context';
import { NO_CONTENT, PUBLIC, SIGN_IN, type Api } from '../http/api';
import type { Settings } from '../settings';
import { sendCode, signInWithCode } from './email-codes';
import { identityProviders, issueNonce, signInWithToken } from './identity-tokens';
import { endSession } from './sessions';

function signInOptions(settings: Settings): SignInOptions {
  const { GOOGLE_WEB_CLIENT_ID: webClientId, GOOGLE_IOS_CLIENT_ID: iosClientId = null } = settings;
  return {
    codeDelivery: settings.SMTP_URL ? 'mail' : 'terminal',
    apple: settings.APPLE_CLIENT_IDS.length > 0,
    google: webClientId ? { webClientId, iosClientId } : null,
  };
}

export function authRoutes(api: Api, context: Context): void {
  const providers = identityProviders(context.settings);

  api.get(
    '/auth/options',
    { config: PUBLIC, schema: { summary: 'The ways to sign in', response: { 200: SignInOptions } } },
    async () => signInOptions(context.settings),
  );

  api.post(
    '/auth/email/start',
    { config: SIGN_IN, schema: { summary: 'Send a sign-in code', body: EmailStart, response: NO_CONTENT } },
    async ({ body }, reply) => reply.status(204).send(await sendCode(context, body.email)),
  );

  api.post(
    '/auth/email/verify',
    { config: SIGN_IN, schema: { summary: 'Sign in with a code', body: EmailVerify, response: { 200: Session } } },
    ({ body }) => signInWithCode(context, body),
  );

  api.post(
    '/auth/nonce',
    { config: SIGN_IN, schema: { summary: 'A single-use nonce for Apple or Google', response: { 200: Nonce } } },
    async () => ({ nonce: await issueNonce(context.db) }),
  );

  api.post(
    '/auth/oauth',
    {
      config: SIGN_IN,
      schema: { summary: 'Sign in with Apple or Google', body: OAuthSignIn, response: { 200: Session } },
    },
    ({ body }) => signInWithToken(context, providers, body),
  );

  api.post(
    '/auth/sign-out',
    { schema: { summary: 'End this session', response: NO_CONTENT } },
    async (request, reply) => reply.status(204).send(await endSession(context.db, request)),
  );
}
