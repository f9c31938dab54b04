import type { SignedIn } from '@foredue/core/api/auth';
import type { Context } from '../../context';
import { inTransaction, lockName } from '../../db/database';
import {
  attachIdentities,
  eraseAccount,
  findUser,
  insertUser,
  type Identity,
  type UserRow,
} from '../../db/queries/accounts';
import { insertSession } from '../../db/queries/sessions';
import { hashToken, newToken } from '../tokens';

/** Opens a session on the account of the first identity that has one, or else on a new account. */
export function signIn(
  context: Context,
  proven: [Identity, ...Identity[]],
  email: string | null,
): Promise<SignedIn> {
  const now = new Date(context.now());
  const authMethod = proven[0].method;

  return inTransaction(context.db, async (tx) => {
    let user: UserRow | undefined;
    for (const identity of proven) {
      // Two first sign-ins at once must not make two accounts.
      await lockName(tx, `${identity.method}:${identity.subject}`);
      user ??= await findUser(tx, identity);
    }
    user ??= await insertUser(tx, { authMethod, email, createdAt: now });
    await attachIdentities(tx, user.id, proven);

    const token = newToken();
    await insertSession(tx, { tokenHash: hashToken(token), userId: user.id, lastUsedAt: now });
    return {
      token,
      user: { id: user.id, authMethod, email, createdAt: user.createdAt.toISOString() },
    };
  });
}

export function deleteAccount({ db, now }: Context, userId: string): Promise<void> {
  return inTransaction(db, (tx) => eraseAccount(tx, userId, new Date(now())));
}
