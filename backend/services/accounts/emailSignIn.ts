import { randomInt } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_LINK_MINUTES, type SignedIn } from '@foredue/core/api/auth';
import { DAY, MINUTE } from '@foredue/core/time/units';
import type { Context } from '../../context';
import { findLink, insertLink, spendCodeTry, spendLink } from '../../db/queries/signInLinks';
import { signInMail } from '../../providers/mail/signInMail';
import { sendMail } from '../../providers/mail/smtp';
import { limitRate, refundUse } from '../rateLimit';
import { Refusal } from '../refusal';
import { hashToken, newToken } from '../tokens';
import { signIn } from './accounts';

const CODE_TRIES = 5;

// The daily limit also bounds guessing: 100 tries a day, at a million codes.
const MAILS_PER_ADDRESS = [
  { name: 'mails-at-once', max: 5, windowMs: 15 * MINUTE },
  { name: 'mails-per-day', max: 20, windowMs: DAY },
];

function expired(what: 'Link' | 'Code'): Refusal {
  return new Refusal(410, 'link_expired', `${what} expired, send a new one`);
}

function hashCode({ cipher }: Context, email: string, code: string): string {
  return cipher.fingerprint(`code:${email}:${code}`);
}

export async function sendSignInLink(context: Context, email: string): Promise<void> {
  const { db, settings, log, now } = context;
  for (const limit of MAILS_PER_ADDRESS) await limitRate(context, limit, email);

  const token = newToken();
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  try {
    await sendMail(
      settings,
      email,
      signInMail(`${settings.publicUrl}/sign-in#token=${token}`, code),
    );
  } catch (err) {
    log.error({ err }, 'sign-in mail not sent');
    for (const limit of MAILS_PER_ADDRESS) await refundUse(context, limit, email);
    throw new Refusal(
      503,
      'mail_unavailable',
      'We couldn’t send the e-mail. Check the address, or try again in a moment.',
    );
  }

  // Stored last, or a mail that failed would leave a code to guess at that no limit had counted.
  await insertLink(db, {
    email,
    tokenHash: hashToken(token),
    codeHash: hashCode(context, email, code),
    codeTriesLeft: CODE_TRIES,
    expiresAt: new Date(now() + SIGN_IN_LINK_MINUTES * MINUTE),
  });
}

export async function addressOfLink({ db, now }: Context, token: string): Promise<string> {
  const link = await findLink(db, hashToken(token), new Date(now()));
  if (!link) throw expired('Link');
  return link.email;
}

async function redeem(context: Context, tokenHash: string): Promise<SignedIn> {
  const link = await spendLink(context.db, tokenHash, new Date(context.now()));
  if (!link) throw expired('Link');
  return signIn(context, [{ method: 'email', subject: link.email }], link.email);
}

export function signInWithLink(context: Context, token: string): Promise<SignedIn> {
  return redeem(context, hashToken(token));
}

/** Wrong guesses use up the code but not its link, so a stranger cannot lock the student out. */
export async function signInWithCode(
  context: Context,
  email: string,
  code: string,
): Promise<SignedIn> {
  const links = await spendCodeTry(context.db, email, new Date(context.now()));
  const match = links.find(({ codeHash }) => codeHash === hashCode(context, email, code));
  if (match) return redeem(context, match.tokenHash);
  if (links.length === 0) throw expired('Code');
  throw new Refusal(400, 'wrong_code', 'That code isn’t right. Check the e-mail and try again.');
}
