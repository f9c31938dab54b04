import { number, object, string, ValidationError, type StringSchema } from 'yup';
import { isLoopback } from '@foredue/core/imports/schoolAddress';

export interface OAuthClient {
  id: string;
  secret: string;
}

export interface Settings {
  databaseUrl: string;
  host: string;
  port: number;
  /** An origin, with no slash at the end. */
  publicUrl: string;
  smtpUrl: string;
  mailFrom: string;
  encryptionKey: Buffer;
  /** Each is `host:port` in lower case. */
  trustedSchoolHosts: string[];
  trustedProxies: string[];
  google: OAuthClient | null;
  twitter: OAuthClient | null;
}

const PORT_RANGE = '${path} must be a whole number from 0 to 65535';

const required = string().trim().required('${path} is not set');

function address(expected: string, accepts: (url: URL) => boolean): StringSchema<string> {
  return required.test({
    message: `\${path} must be ${expected}`,
    skipAbsent: true,
    test: (value) => URL.canParse(value) && accepts(new URL(value)),
  });
}

function isPublicOrigin({ protocol, hostname, href, origin }: URL): boolean {
  const isLocal = protocol === 'http:' && isLoopback(hostname);
  return (protocol === 'https:' || isLocal) && href === `${origin}/`;
}

function pairedWith(other: string): StringSchema {
  return string()
    .trim()
    .test(
      'paired',
      `\${path} must be set when ${other} is`,
      (value, { parent }) => Boolean(value) || !(parent as NodeJS.ProcessEnv)[other],
    );
}

function listOf(text = ''): string[] {
  return text.toLowerCase().match(/[^\s,]+/g) ?? [];
}

function listMatching(expected: string, entry: RegExp): StringSchema {
  return string().test('list', `\${path} must be a comma-separated list of ${expected}`, (value) =>
    listOf(value).every((item) => entry.test(item)),
  );
}

function clientOf(id?: string, secret?: string): OAuthClient | null {
  return id && secret ? { id, secret } : null;
}

const environment = object({
  DATABASE_URL: required.matches(/^postgres(ql)?:\/\//, '${path} must be a postgres:// address'),
  HOST: string().trim().default('127.0.0.1'),
  PORT: number()
    .typeError(PORT_RANGE)
    .integer(PORT_RANGE)
    .min(0, PORT_RANGE)
    .max(65535, PORT_RANGE)
    .default(3000),
  PUBLIC_URL: address('an https:// address with no path (http:// on loopback)', isPublicOrigin),
  SMTP_URL: address('an smtp:// or smtps:// address', ({ protocol }) => /^smtps?:$/.test(protocol)),
  MAIL_FROM: required.matches(/\S@\S/, '${path} must hold an e-mail address'),
  ENCRYPTION_KEY: required.matches(/^[0-9a-f]{64}$/i, '${path} must be 64 hex digits'),
  TRUSTED_SCHOOL_HOSTS: listMatching('host:port', /^[^/@]+:\d{1,5}$/),
  TRUSTED_PROXIES: listMatching('IP addresses or ranges', /^[\da-f]*[.:][\da-f.:]+(\/\d+)?$/),
  GOOGLE_CLIENT_ID: pairedWith('GOOGLE_CLIENT_SECRET'),
  GOOGLE_CLIENT_SECRET: pairedWith('GOOGLE_CLIENT_ID'),
  TWITTER_CLIENT_ID: pairedWith('TWITTER_CLIENT_SECRET'),
  TWITTER_CLIENT_SECRET: pairedWith('TWITTER_CLIENT_ID'),
});

/** Throws one error that lists every setting that is wrong, and none of their values. */
export function readSettings(variables: NodeJS.ProcessEnv): Settings {
  const filled = Object.entries(variables).filter(([, value]) => value?.trim());
  try {
    const env = environment.validateSync(Object.fromEntries(filled), { abortEarly: false });
    return {
      databaseUrl: env.DATABASE_URL,
      host: env.HOST,
      port: env.PORT,
      publicUrl: new URL(env.PUBLIC_URL).origin,
      smtpUrl: env.SMTP_URL,
      mailFrom: env.MAIL_FROM,
      encryptionKey: Buffer.from(env.ENCRYPTION_KEY, 'hex'),
      trustedSchoolHosts: listOf(env.TRUSTED_SCHOOL_HOSTS),
      trustedProxies: listOf(env.TRUSTED_PROXIES),
      google: clientOf(env.GOOGLE_CLIENT_ID, env.GOOGLE_CLIENT_SECRET),
      twitter: clientOf(env.TWITTER_CLIENT_ID, env.TWITTER_CLIENT_SECRET),
    };
  } catch (error) {
    if (!(error instanceof ValidationError)) throw error;
    throw new Error(['Check these settings (see .env.example):', ...error.errors].join('\n  '));
  }
}
