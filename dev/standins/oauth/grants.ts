import { randomUUID } from 'node:crypto';
import type { IncomingMessage } from 'node:http';
import type {
  MutableRedirectUri,
  MutableResponse,
  MutableToken,
  OAuth2Service,
} from 'oauth2-mock-server';
import type { OAuthClient } from '@foredue/backend/settings';
import type { TestLogin } from '../../testLogins';

export interface Grant {
  login: TestLogin;
  scopes: string[];
  redirectUri: string | null;
  earnsRefreshToken: boolean;
}

export interface Grants {
  grantOf: (accessToken: string) => Grant | undefined;
  /** Ends every token of this login, as removing the app from their account does. */
  revoke: (loginId: string) => void;
}

type TokenRequest = IncomingMessage & {
  body: { code?: string; refresh_token?: string; redirect_uri?: string };
};

/** The mock server checks PKCE and signs tokens. This adds who agreed to what, and the secret. */
export function trackGrants(
  service: OAuth2Service,
  client: OAuthClient,
  logins: TestLogin[],
): Grants {
  const credentials = `Basic ${btoa(`${client.id}:${client.secret}`)}`;
  const byCodeOrRefreshToken = new Map<string | null | undefined, Grant>();
  const byAccessToken = new Map<string, Grant>();
  const offlineLogins = new Set<string>();
  const presentedBy = ({ body }: TokenRequest): Grant | undefined =>
    byCodeOrRefreshToken.get(body.code ?? body.refresh_token);

  service.on('beforeAuthorizeRedirect', ({ url }: MutableRedirectUri, request: IncomingMessage) => {
    const asked = new URL(request.url ?? '', url).searchParams;
    const login = logins.find(({ id }) => id === asked.get('login'));
    if (!login) {
      url.searchParams.delete('code');
      url.searchParams.set('error', 'access_denied');
      return;
    }
    const earnsRefreshToken =
      asked.get('access_type') === 'offline' &&
      (!offlineLogins.has(login.id) || /\bconsent\b/.test(asked.get('prompt') ?? ''));
    if (earnsRefreshToken) offlineLogins.add(login.id);
    byCodeOrRefreshToken.set(url.searchParams.get('code'), {
      login,
      scopes: asked.get('scope')?.split(' ') ?? [],
      redirectUri: asked.get('redirect_uri'),
      earnsRefreshToken,
    });
  });

  service.on('beforeTokenSigning', ({ payload }: MutableToken, request: TokenRequest) => {
    const login = presentedBy(request)?.login;
    Object.assign(payload, { sub: login?.id }, login?.claims);
  });

  service.on('beforeResponse', (response: MutableResponse, request: TokenRequest) => {
    const { code, redirect_uri: redirectUri } = request.body;
    const grant = presentedBy(request);
    if (request.headers.authorization !== credentials) {
      Object.assign(response, { statusCode: 401, body: { error: 'invalid_client' } });
    } else if (!grant || (code && redirectUri !== grant.redirectUri)) {
      Object.assign(response, { statusCode: 400, body: { error: 'invalid_grant' } });
    } else {
      const accessToken = randomUUID();
      const refreshToken = code && grant.earnsRefreshToken ? randomUUID() : undefined;
      byCodeOrRefreshToken.delete(code);
      byAccessToken.set(accessToken, grant);
      if (refreshToken) byCodeOrRefreshToken.set(refreshToken, grant);
      Object.assign(response.body, {
        access_token: accessToken,
        refresh_token: refreshToken,
        scope: grant.scopes.join(' '),
      });
    }
  });

  return {
    grantOf: (accessToken) => byAccessToken.get(accessToken),
    revoke(loginId) {
      offlineLogins.delete(loginId);
      for (const grants of [byCodeOrRefreshToken, byAccessToken] as Map<unknown, Grant>[]) {
        for (const [token, { login }] of grants) if (login.id === loginId) grants.delete(token);
      }
    },
  };
}
