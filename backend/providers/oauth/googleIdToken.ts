import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import type { Context } from '../../context';
import { clientFor, GrantRefused, providerFailed } from './provider';

interface Claims {
  sub: string;
  nonce?: string;
  email?: string;
  email_verified?: boolean;
  /** The Workspace domain, for a school's or a company's account. */
  hd?: string;
}

interface GoogleUser {
  subject: string;
  email: string | null;
  /** Google runs the mailbox. Any other address may have changed hands since Google checked it. */
  isVouchedFor: boolean;
}

// A key set caches its keys, so it is kept between sign-ins.
const keySets = new Map<string, JWTVerifyGetKey>();

function keysOf(context: Context): JWTVerifyGetKey {
  const address = context.endpoints.google.keys;
  const keySet = keySets.get(address) ?? createRemoteJWKSet(new URL(address));
  keySets.set(address, keySet);

  return async (header, token) => {
    try {
      return await keySet(header, token);
    } catch (error) {
      const isTokensFault =
        error instanceof errors.JWKSNoMatchingKey ||
        error instanceof errors.JWKSMultipleMatchingKeys;
      throw isTokensFault ? error : providerFailed(context, 'google', error);
    }
  };
}

export async function verifyGoogleIdToken(
  context: Context,
  idToken: string,
  nonce: string | undefined,
): Promise<GoogleUser> {
  const { payload } = await jwtVerify<Claims>(idToken, keysOf(context), {
    algorithms: ['RS256'],
    issuer: context.endpoints.google.issuers,
    audience: clientFor(context, 'google').id,
    requiredClaims: ['sub', 'exp'],
  }).catch((error: unknown) => {
    throw error instanceof errors.JOSEError ? new GrantRefused('google') : error;
  });
  if (nonce !== undefined && payload.nonce !== nonce) throw new GrantRefused('google');

  const email = payload.email?.toLowerCase() ?? null;
  const isGoogleMailbox = Boolean(payload.hd) || Boolean(email?.endsWith('@gmail.com'));
  return {
    subject: payload.sub,
    email,
    isVouchedFor: payload.email_verified === true && isGoogleMailbox,
  };
}
