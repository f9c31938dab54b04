import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { expect, test } from 'vitest';
import { readSettings } from '@foredue/backend/settings';

const LEAST = {
  DATABASE_URL: 'postgres://db.example/foredue',
  PUBLIC_URL: 'https://foredue.example/',
  SMTP_URL: 'smtps://mail.example',
  MAIL_FROM: 'Foredue <hello@foredue.example>',
  ENCRYPTION_KEY: 'ab'.repeat(32),
};

test('the least that a server needs gives safe defaults', () => {
  expect(readSettings({ ...LEAST, PORT: '', GOOGLE_CLIENT_ID: ' ' })).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    publicUrl: 'https://foredue.example',
    trustedSchoolHosts: [],
    trustedProxies: [],
    google: null,
    twitter: null,
  });
});

test('lists are read as people type them', () => {
  const { trustedSchoolHosts } = readSettings({
    ...LEAST,
    TRUSTED_SCHOOL_HOSTS: ' Canvas.lan:443, [::1]:80,',
  });
  expect(trustedSchoolHosts).toEqual(['canvas.lan:443', '[::1]:80']);
});

test.each([
  ['DATABASE_URL', 'mysql://root:hunter2@db.example'],
  ['PORT', 'eighty'],
  ['PUBLIC_URL', 'http://foredue.example'],
  ['PUBLIC_URL', 'https://school.example/foredue'],
  ['SMTP_URL', 'mail.example:25'],
  ['MAIL_FROM', 'Foredue'],
  ['ENCRYPTION_KEY', 'hunter2'],
  ['TRUSTED_SCHOOL_HOSTS', 'https://canvas.lan'],
  ['TRUSTED_PROXIES', 'true'],
  ['GOOGLE_CLIENT_SECRET', 'hunter2'],
])('%s=%s is refused by name, and not quoted', (name, value) => {
  const read = () => readSettings({ ...LEAST, [name]: value });
  expect(read).toThrow(name);
  expect(read).not.toThrow(value);
});

test('every missing setting is listed at once', () => {
  for (const name of Object.keys(LEAST))
    expect(() => readSettings({})).toThrow(`${name} is not set`);
});

test('the example file holds no usable key, and is valid once filled in', () => {
  const example = parseEnv(readFileSync(new URL('../../../.env.example', import.meta.url), 'utf8'));
  expect(() => readSettings(example)).toThrow('ENCRYPTION_KEY is not set');
  expect(readSettings({ ...example, ...LEAST })).toEqual(readSettings(LEAST));
});
