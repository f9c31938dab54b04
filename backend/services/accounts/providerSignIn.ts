import type { Consent, ProviderName, Providers, SignedIn } from '@foredue/core/api/auth';
import type { Context } from '../../context';
import { verifyGoogleIdToken } from '../../providers/oauth/googleIdToken';
import { exchangeCode, redirectUriOf } from '../../providers/oauth/tokens';
import { fetchTwitterId } from '../../providers/oauth/twitterUser';
import { signIn } from './accounts';

export function describeProviders({ settings, endpoints }: Context): Providers {
  const describe = (name: ProviderName): Providers[ProviderName] =>
    settings[name] && {
      clientId: settings[name].id,
      authorizationEndpoint: endpoints[name].authorization,
      redirectUri: redirectUriOf(settings),
    };
  return { google: describe('google'), twitter: describe('twitter') };
}

export async function signInWithGoogleIdToken(
  context: Context,
  idToken: string,
  nonce: string | undefined,
): Promise<SignedIn> {
  const { subject, email, isVouchedFor } = await verifyGoogleIdToken(context, idToken, nonce);
  const byAddress = email && isVouchedFor ? [{ method: 'email' as const, subject: email }] : [];
  return signIn(context, [{ method: 'google', subject }, ...byAddress], email);
}

export async function signInWithGoogle(
  context: Context,
  consent: Consent,
  nonce: string,
): Promise<SignedIn> {
  const { idToken = '' } = await exchangeCode(context, 'google', consent);
  return signInWithGoogleIdToken(context, idToken, nonce);
}

export async function signInWithTwitter(context: Context, consent: Consent): Promise<SignedIn> {
  const { accessToken } = await exchangeCode(context, 'twitter', consent);
  const subject = await fetchTwitterId(context, accessToken);
  return signIn(context, [{ method: 'twitter', subject }], null);
}
