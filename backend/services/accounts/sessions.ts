import { DAY } from '@foredue/core/time/units';
import type { Context } from '../../context';
import type { Account } from '../../db/queries/accounts';
import {
  deleteSession,
  hasDeletionMarker,
  sessionFinder,
  touchSession,
} from '../../db/queries/sessions';
import { accountDeleted, Refusal } from '../refusal';
import { hashToken } from '../tokens';

/** Longer than any school holiday. */
const SESSION_IDLE_LIMIT = 180 * DAY;

export function createAuthenticator({ db, now }: Context): (token: string) => Promise<Account> {
  const findSession = sessionFinder(db);

  return async (token) => {
    const tokenHash = hashToken(token);
    const session = await findSession(tokenHash);
    const idleMs = now() - (session?.lastUsedAt.getTime() ?? 0);

    if (!session || idleMs > SESSION_IDLE_LIMIT) {
      if (await hasDeletionMarker(db, tokenHash)) throw accountDeleted();
      throw new Refusal(401, 'unauthorized', 'Sign in to continue');
    }
    // Once a day is exact enough, and spares every other request a write.
    if (idleMs > DAY) await touchSession(db, tokenHash, new Date(now()));
    return session.account;
  };
}

export function signOut({ db }: Context, token: string): Promise<void> {
  return deleteSession(db, hashToken(token));
}
