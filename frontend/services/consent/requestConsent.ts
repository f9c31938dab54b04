import { AuthRequest, type AuthRequestConfig } from 'expo-auth-session';
import { randomUUID } from 'expo-crypto';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import {
  CONSENT_RETURN,
  PROVIDER_LABELS,
  type Consent,
  type ProviderName,
  type Providers,
} from '@foredue/core/api/auth';
import type { Api } from '../api/api';
import { ExplainedError } from '../explainedError';

async function visitProvider(url: string, returnUrl: string): Promise<string | null> {
  try {
    const visit = await openAuthSessionAsync(url, returnUrl);
    return visit.type === 'success' ? visit.url : null;
  } catch (error) {
    if ((error as { code?: string }).code !== 'ERR_WEB_BROWSER_BLOCKED') throw error;
    throw new ExplainedError(
      'Your browser blocked the pop-up. Allow pop-ups for Foredue and try again.',
    );
  }
}

/** Takes the student through a provider's consent page. Null if they cancel or refuse. */
export async function requestConsent(
  api: Api,
  name: ProviderName,
  asked: Pick<AuthRequestConfig, 'scopes' | 'extraParams'>,
): Promise<Consent | null> {
  const provider = (await api<Providers>({ url: '/auth/providers' }))[name];
  if (!provider)
    throw new ExplainedError(`${PROVIDER_LABELS[name]} is not set up for this Foredue.`);

  const platform = Platform.OS === 'web' ? 'web' : 'app';
  const { clientId, redirectUri } = provider;
  const request = new AuthRequest({
    ...asked,
    clientId,
    redirectUri,
    state: `${platform}.${randomUUID()}`,
  });
  const returnUrl = platform === 'web' ? location.origin + CONSENT_RETURN.web : CONSENT_RETURN.app;

  // Not `promptAsync`: that would wait for the backend's callback, which only forwards to the app.
  const returned = await visitProvider(await request.makeAuthUrlAsync(provider), returnUrl);
  if (returned === null) return null;

  const result = request.parseReturnUrl(returned);
  if (result.type === 'error' && result.params.error === 'access_denied') return null;
  if (result.type !== 'success' || !result.params.code || !request.codeVerifier) {
    throw new ExplainedError(`${PROVIDER_LABELS[name]} didn’t confirm that. Please try again.`);
  }
  return { code: result.params.code, codeVerifier: request.codeVerifier };
}
