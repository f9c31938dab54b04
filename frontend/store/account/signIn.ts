import { randomUUID } from 'expo-crypto';
import { SIGN_IN_LINK_MINUTES, type ProviderName, type SignedIn } from '@foredue/core/api/auth';
import { MINUTE } from '@foredue/core/time/units';
import { createApi } from '@/services/api/api';
import { requestConsent } from '@/services/consent/requestConsent';
import { storedValue } from '@/services/device/storedValue';
import type { AppThunk } from '../state';
import { beginSession } from './session';

const askedLink = storedValue<{ email: string; at: number }>('askedLink');

function signIn(url: string, data: object): AppThunk {
  return async (dispatch, _, { http }) => {
    const signedIn = await createApi(http)<SignedIn>({ method: 'POST', url, data });
    await dispatch(beginSession(signedIn));
    await askedLink.write(null);
  };
}

export function signInWith(provider: ProviderName): AppThunk {
  return async (dispatch, _, { http }) => {
    const nonce = randomUUID();
    const asked = {
      google: { scopes: ['openid', 'email'], extraParams: { nonce, prompt: 'select_account' } },
      twitter: { scopes: ['users.read', 'tweet.read'] },
    };
    const consent = await requestConsent(createApi(http), provider, asked[provider]);
    if (consent) await dispatch(signIn(`/auth/${provider}`, { ...consent, nonce }));
  };
}

export function sendSignInMail(email: string): AppThunk {
  return async (_dispatch, _getState, { http }) => {
    await createApi(http)({ method: 'POST', url: '/auth/email/send', data: { email } });
    await askedLink.write({ email, at: Date.now() });
  };
}

export function signInByMail(proof: { token: string } | { email: string; code: string }): AppThunk {
  return signIn('/auth/email/verify', proof);
}

/** Whose link this is, and whether this device asked for it. Looking does not spend it. */
export function inspectLink(
  token: string,
): AppThunk<Promise<{ email: string; wasAskedHere: boolean }>> {
  return async (_dispatch, _getState, { http }) => {
    const { email } = await createApi(http)<{ email: string }>({
      method: 'POST',
      url: '/auth/email/peek',
      data: { token },
    });
    const asked = await askedLink.read();
    return {
      email,
      wasAskedHere: asked?.email === email && Date.now() < asked.at + SIGN_IN_LINK_MINUTES * MINUTE,
    };
  };
}
