import type { Endpoints } from '@foredue/backend/providers/endpoints';
import { GOOGLE_LOGINS } from '../../testLogins';
import { startProvider, type OAuthStandIn } from './provider';

export type GoogleStandIn = OAuthStandIn & { endpoints: Endpoints['google'] };

export async function startGoogle(
  host = '127.0.0.1',
  logins = GOOGLE_LOGINS,
): Promise<GoogleStandIn> {
  const provider = await startProvider('Google', logins, host);
  const { url } = provider;
  return {
    ...provider,
    endpoints: {
      authorization: `${url}/consent`,
      token: `${url}/token`,
      keys: `${url}/jwks`,
      issuers: [url],
    },
  };
}
