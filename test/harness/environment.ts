import { randomInt } from 'node:crypto';
import { freePort } from '../../dev/backend/freePort';

/** The settings of a backend on a free loopback port, as environment variables. */
export async function testEnvironment(database, inbox) {
  // Below the ephemeral range, so that no socket is assigned this port before the backend listens.
  const port = await freePort(randomInt(20_000, 32_768));
  return {
    DATABASE_URL: database.url,
    HOST: '127.0.0.1',
    PORT: String(port),
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    SMTP_URL: inbox.smtpUrl,
    MAIL_FROM: 'Foredue <hello@foredue.example>',
    ENCRYPTION_KEY: '7e57'.repeat(16),
  };
}
