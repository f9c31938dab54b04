import { hash, randomBytes } from 'node:crypto';

export function newToken(): string {
  return randomBytes(32).toString('base64url');
}

/** What the database holds in a token's place, so that a copy of it signs nobody in. */
export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}
