import { accountDeleted, Refusal } from '@foredue/backend/services/refusal';
import { SIGN_IN_LINK_MINUTES } from '@foredue/core/api/auth';
import { toInstant } from '@foredue/core/time/instant';
import { MINUTE } from '@foredue/core/time/units';
import { createFakeRecords } from './fakeApiRecords';

export const FAKE_ORIGIN = 'https://foredue.example';

export function createFakeAccounts(now, pageSize) {
  const byIdentity = new Map();
  const byToken = new Map();
  const mails = [];
  let serial = 0;

  const liveMails = () => mails.filter(({ expiresAt }) => expiresAt > now());
  const expired = () => new Refusal(410, 'link_expired', 'Link expired, send a new one');

  function signIn(email, authMethod = 'email') {
    const identity = email ?? authMethod;
    if (!byIdentity.has(identity)) {
      byIdentity.set(identity, {
        identity,
        id: `00000000-0000-4000-8000-${String(++serial).padStart(12, '0')}`,
        createdAt: toInstant(now()),
        records: createFakeRecords(now, pageSize),
      });
    }
    const account = byIdentity.get(identity);
    const token = `session-${++serial}`;
    byToken.set(token, account);
    return { token, user: { id: account.id, authMethod, email, createdAt: account.createdAt } };
  }

  function mailWithToken(token) {
    const mail = liveMails().find((sent) => sent.token === token);
    if (!mail) throw expired();
    return mail;
  }

  function mailWithCode(email, code) {
    const tried = liveMails().filter((sent) => sent.to === email && sent.triesLeft-- > 0);
    if (tried.length === 0) throw expired();
    const mail = tried.find((sent) => sent.code === code);
    if (!mail) throw new Refusal(400, 'wrong_code', 'That code isn’t right.');
    return mail;
  }

  return {
    signIn,
    mailWithToken,
    mailWithCode,
    mails: (address?) => mails.filter(({ to }) => !address || to === address),
    byId: (id) => [...byIdentity.values()].find((account) => account.id === id),
    signOut: (token) => void byToken.delete(token),

    sendMail(to) {
      const token = `link-${++serial}`;
      const link = `${FAKE_ORIGIN}/sign-in#token=${token}`;
      const expiresAt = now() + SIGN_IN_LINK_MINUTES * MINUTE;
      mails.push({ to, token, link, code: String(100_000 + serial), triesLeft: 5, expiresAt });
    },

    redeem(mail) {
      mail.expiresAt = -Infinity;
      return signIn(mail.to);
    },

    authenticate(token) {
      const account = byToken.get(token);
      if (!account) throw new Refusal(401, 'unauthorized', 'Sign in to continue');
      if (!account.records) throw accountDeleted();
      return account;
    },

    erase(account) {
      byIdentity.delete(account.identity);
      account.records = null;
    },
  };
}
