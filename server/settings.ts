import { existsSync, statSync } from 'node:fs';
import { resolve } from 'node:path';
import { z } from 'zod';
import { defaultModelsDir } from '../engine/models/weights';

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]', '::1'];
const LOCAL_WELCOME_CREDITS = 5;

export const isLoopback = (host: string): boolean => LOOPBACK_HOSTS.includes(host);

const List = z.string().transform((text) => text.split(/[\s,]+/).filter(Boolean));
const Count = z.coerce.number('must be a whole number').int().min(0).max(1_000_000_000);
const Folder = z
  .string()
  .transform((path) => resolve(path))
  .refine((path) => !existsSync(path) || statSync(path).isDirectory(), 'must be a folder');
const Address = z.url({ protocol: /^https?$/, abort: true });
const SecureAddress = Address.refine((address) => {
  const { protocol, hostname } = new URL(address);
  return protocol === 'https:' || isLoopback(hostname);
}, 'must be https, unless it is on loopback');
const Network = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);
const Networks = List.refine(
  (networks) => networks.every((network) => Network.safeParse(network).success),
  'must list IP addresses or CIDR ranges',
);

const Variables = z.object({
  PORT: Count.max(65535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: SecureAddress.optional(),
  TRUSTED_PROXIES: Networks.optional(),
  DATA_DIR: Folder.prefault('data'),
  MODELS_DIR: Folder.default(defaultModelsDir),
  WEB_DIR: Folder.optional(),
  DATABASE_URL: z
    .url({ protocol: /^postgres(ql)?$/, error: 'must look like postgres://USER:PASSWORD@HOST/NAME' })
    .optional(),
  S3_URL: Address.refine((address) => {
    const { username, password, pathname } = new URL(address);
    return Boolean(username) === Boolean(password) && pathname.length > 1;
  }, 'must look like https://KEY:SECRET@HOST/BUCKET').optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must look like smtps://USER:PASSWORD@HOST' }).optional(),
  MAIL_FROM: z.string().optional(),
  WELCOME_CREDITS: Count.optional(),
  TEST_PURCHASES: z.stringbool().optional(),
  FETCH_ALLOW_IPS: Networks.default([]),
  ENGINE_PROCESSES: Count.min(1).max(256).default(2),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('warn'),
  APPLE_CLIENT_IDS: List.default([]),
  APPLE_TEAM_ID: z.string().optional(),
  APPLE_KEY_ID: z.string().optional(),
  APPLE_PRIVATE_KEY: z.string().optional(),
  APPLE_URL: SecureAddress.default('https://appleid.apple.com'),
  GOOGLE_WEB_CLIENT_ID: z.string().optional(),
  GOOGLE_IOS_CLIENT_ID: z.string().optional(),
  GOOGLE_KEYS_URL: SecureAddress.default('https://www.googleapis.com/oauth2/v3/certs'),
});
type Variables = z.infer<typeof Variables>;

export interface Settings extends Variables {
  WELCOME_CREDITS: number;
  TEST_PURCHASES: boolean;
  /** Only someone who reads the terminal can sign in, so nothing given away reaches strangers. */
  LOCAL: boolean;
}

/** Reads the settings from environment variables. An empty variable counts as unset. */
export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const parsed = Variables.safeParse(Object.fromEntries(Object.entries(environment).filter(([, value]) => value)));
  if (!parsed.success) {
    throw new Error(
      parsed.error.issues.map(({ path, message }) => `Setting ${String(path[0])}: ${message}`).join('\n'),
    );
  }
  const given = parsed.data;
  const appleKey = [given.APPLE_TEAM_ID, given.APPLE_KEY_ID, given.APPLE_PRIVATE_KEY];
  if (appleKey.some(Boolean) && !appleKey.every(Boolean)) {
    throw new Error('Set APPLE_TEAM_ID, APPLE_KEY_ID and APPLE_PRIVATE_KEY together.');
  }

  const local = !given.SMTP_URL && given.APPLE_CLIENT_IDS.length === 0 && !given.GOOGLE_WEB_CLIENT_ID;
  return {
    ...given,
    LOCAL: local,
    WELCOME_CREDITS: given.WELCOME_CREDITS ?? (local ? LOCAL_WELCOME_CREDITS : 0),
    TEST_PURCHASES: given.TEST_PURCHASES ?? local,
  };
}
