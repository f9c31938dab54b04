import { decodeJwt, decodeProtectedHeader, generateKeyPair, SignJWT, UnsecuredJWT } from 'jose';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { GOOGLE_LOGINS } from '../../../dev/testLogins';
import { startTestBackend } from '../../harness/backend';

const backend = await startTestBackend();
const { api, consent, google, twitter } = backend;
afterAll(backend.stop);

const REFUSED = { status: 400, data: { code: 'consent_invalid' } };
const signIn = async (name, params?) => api.post(`/auth/${name}`, await consent(name, params));

function idTokenWith(claims) {
  const usual = { sub: '77', aud: google.client.id };
  return google.service.issuer.buildToken({
    scopesOrTransform: (_header, payload) => Object.assign(payload, usual, claims),
  });
}

describe.each(['google', 'twitter'])('%s', (name) => {
  test('consent signs in, to the same account each time', async () => {
    const [{ data: first }, { data: second }] = await Promise.all([signIn(name), signIn(name)]);
    expect(first.user).toMatchObject({ id: second.user.id, authMethod: name });
    expect(await backend.device(first).records()).toEqual([]);
  });

  test('a code needs its own verifier, and works once', async () => {
    const [taken, own] = [await consent(name), await consent(name)];
    expect(
      await api.post(`/auth/${name}`, { ...taken, codeVerifier: own.codeVerifier }),
    ).toMatchObject(REFUSED);
    expect((await api.post(`/auth/${name}`, own)).status).toBe(200);
    expect(await api.post(`/auth/${name}`, own)).toMatchObject(REFUSED);
  });

  test('a provider that is down is reported as that', async () => {
    backend[name].service.once('beforeResponse', (response) => (response.statusCode = 503));
    expect(await signIn(name)).toMatchObject({
      status: 502,
      data: { code: 'provider_unavailable' },
    });
  });
});

test.each([
  ['a Gmail address', GOOGLE_LOGINS[0].claims, true],
  ['a school’s Workspace address', GOOGLE_LOGINS[1].claims, true],
  ['an address hosted elsewhere', GOOGLE_LOGINS[2].claims, false],
  [
    'an unverified address',
    { email: 'new@hillside.example', email_verified: false, hd: 'hillside.example' },
    false,
  ],
])('whether Google and e-mail share an account, for %s', async (sub, claims, isShared) => {
  const { user } = await backend.signIn(claims.email);
  const idToken = await idTokenWith({ ...claims, sub, email: claims.email.toUpperCase() });
  const { data } = await api.post('/auth/google', { idToken });
  expect(data.user.email).toBe(claims.email);
  expect(data.user.id === user.id).toBe(isShared);
});

test('an address that Google does not vouch for is not claimed ahead of its owner', async () => {
  const claims = { sub: 'early', email: 'later@mailbox.example', email_verified: true };
  const { data } = await api.post('/auth/google', { idToken: await idTokenWith(claims) });
  expect((await backend.signIn(claims.email)).user.id).not.toBe(data.user.id);
});

test('Twitter is matched by its own id alone', async () => {
  const { user } = (await signIn('google')).data;
  twitter.service.once('beforeUserinfo', ({ body }) =>
    Object.assign(body.data, { id: GOOGLE_LOGINS[0].id, confirmed_email: user.email }),
  );
  const { data } = await signIn('twitter');
  expect(data.user.id).not.toBe(user.id);
  expect(data.user.email).toBeNull();
});

test.each([
  { iss: 'https://elsewhere.example' },
  { aud: 'another-app' },
  { exp: 1 },
  { nonce: 'another' },
  { nonce: undefined },
  { sub: undefined },
])('an ID token with %o is refused', async (claims) => {
  const idToken = await idTokenWith({ nonce: 'ours', ...claims });
  expect(await api.post('/auth/google', { idToken, nonce: 'ours' })).toMatchObject(REFUSED);
});

test('an ID token that Google did not sign is refused', async () => {
  const genuine = await idTokenWith({});
  const [header, claims] = [decodeProtectedHeader(genuine), decodeJwt(genuine)];
  const { privateKey } = await generateKeyPair('RS256');
  const signedAs = (kid) =>
    new SignJWT(claims).setProtectedHeader({ ...header, kid }).sign(privateKey);

  for (const idToken of [
    await signedAs(header.kid),
    await signedAs('unknown'),
    new UnsecuredJWT(claims).encode(),
    'a.b.c',
  ]) {
    expect(await api.post('/auth/google', { idToken })).toMatchObject(REFUSED);
  }
});

test.each([
  [
    'state=app.1&code=4%2Fa%26b&scope=email',
    'foredue://consent',
    { state: 'app.1', code: '4/a&b' },
  ],
  ['state=web.1&error=access_denied', '/consent', { state: 'web.1', error: 'access_denied' }],
  ['state=web.%0D%0A&redirect_uri=https://elsewhere.example', '/consent', { state: 'web.\r\n' }],
])('the callback forwards %s to the app alone', async (query, target, answer) => {
  const [path, forwarded] = (await api.get(`/auth/callback?${query}`)).headers.location.split('?');
  expect([path, Object.fromEntries(new URLSearchParams(forwarded))]).toEqual([target, answer]);
});

test('the callback refuses a state that the app did not make', async () => {
  expect((await api.get('/auth/callback?state=https://elsewhere.example&code=1')).status).toBe(400);
});

test('the app is told which providers are set up, and none of their secrets', async () => {
  const env = { TWITTER_CLIENT_ID: '', TWITTER_CLIENT_SECRET: '' };
  const partial = await startTestBackend({ database: backend.database, google, env });
  onTestFinished(partial.stop);

  expect((await partial.api.get('/auth/providers')).data).toEqual({
    google: {
      clientId: google.client.id,
      authorizationEndpoint: google.endpoints.authorization,
      redirectUri: `${partial.url}/auth/callback`,
    },
    twitter: null,
  });
  const { data } = await partial.api.post('/auth/twitter', await consent('twitter'));
  expect(data.code).toBe('provider_not_set_up');
});
