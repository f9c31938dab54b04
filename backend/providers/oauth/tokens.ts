import axios, { isAxiosError } from 'axios';
import { object, string } from 'yup';
import type { Consent, ProviderName } from '@foredue/core/api/auth';
import type { Context } from '../../context';
import type { Settings } from '../../settings';
import { clientFor, GrantRefused, PROVIDER_TIMEOUT, providerFailed } from './provider';

interface Tokens {
  accessToken: string;
  refreshToken?: string;
  idToken?: string;
  /** Those granted, which may be fewer than were asked for. */
  scopes: string[];
}

const tokenReply = object({
  access_token: string().required(),
  refresh_token: string(),
  id_token: string(),
  scope: string().default(''),
});

export function redirectUriOf({ publicUrl }: Settings): string {
  return `${publicUrl}/auth/callback`;
}

async function requestTokens(
  context: Context,
  provider: ProviderName,
  grant: Record<string, string>,
): Promise<Tokens> {
  const client = clientFor(context, provider);
  try {
    const { data } = await axios.post<unknown>(
      context.endpoints[provider].token,
      new URLSearchParams(grant),
      {
        auth: { username: client.id, password: client.secret },
        signal: AbortSignal.timeout(PROVIDER_TIMEOUT),
      },
    );
    const reply = tokenReply.validateSync(data);
    return {
      accessToken: reply.access_token,
      refreshToken: reply.refresh_token,
      idToken: reply.id_token,
      scopes: reply.scope.split(' '),
    };
  } catch (error) {
    if (isAxiosError(error) && error.status === 400) throw new GrantRefused(provider);
    throw providerFailed(context, provider, error);
  }
}

export function exchangeCode(
  context: Context,
  provider: ProviderName,
  { code, codeVerifier }: Consent,
): Promise<Tokens> {
  return requestTokens(context, provider, {
    grant_type: 'authorization_code',
    code,
    code_verifier: codeVerifier,
    redirect_uri: redirectUriOf(context.settings),
  });
}

export function refreshGoogleTokens(context: Context, refreshToken: string): Promise<Tokens> {
  return requestTokens(context, 'google', {
    grant_type: 'refresh_token',
    refresh_token: refreshToken,
  });
}
