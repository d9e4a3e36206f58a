import { expect, test } from 'vitest';
import { readSettings } from './settings';

test('with no settings the server is local: on loopback, with credits to try it', () => {
  expect(readSettings({ PORT: '' })).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 3000,
    WELCOME_CREDITS: 5,
    TEST_PURCHASES: true,
    FETCH_ALLOW_IPS: [],
  });
});

test.each([{ SMTP_URL: 'smtps://mail.example' }, { APPLE_CLIENT_IDS: 'app' }, { GOOGLE_WEB_CLIENT_ID: 'web' }])(
  'with %o nothing is given away unless asked',
  (way) => {
    expect(readSettings(way)).toMatchObject({ WELCOME_CREDITS: 0, TEST_PURCHASES: false });
    expect(readSettings({ ...way, WELCOME_CREDITS: '3', TEST_PURCHASES: '1' })).toMatchObject({
      WELCOME_CREDITS: 3,
      TEST_PURCHASES: true,
    });
  },
);

test('a public address may be http only on loopback', () => {
  expect(readSettings({ PUBLIC_URL: 'http://localhost:3000' }).PUBLIC_URL).toBe('http://localhost:3000');
  expect(() => readSettings({ PUBLIC_URL: 'http://tryon.example' })).toThrow('PUBLIC_URL: must be https');
});

test.each([
  ['PORT', 'eighty'],
  ['PUBLIC_URL', 'tryon.example'],
  ['WELCOME_CREDITS', '-1'],
  ['TEST_PURCHASES', 'perhaps'],
  ['DATABASE_URL', 'mysql://host/name'],
  ['S3_URL', 'https://key:secret@host'],
  ['FETCH_ALLOW_IPS', 'localhost'],
  ['TRUSTED_PROXIES', '10.0.0.0/99'],
  ['DATA_DIR', 'package.json'],
  ['APPLE_KEY_ID', 'alone'],
])('a bad %s is named', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(name);
});
