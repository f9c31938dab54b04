import { invalidRequest } from '@foredue/backend/services/refusal';
import { emailAddress, signInCode } from '@foredue/core/api/auth';
import { FAKE_ORIGIN } from './fakeApiAccounts';

function read(body, field, schema) {
  try {
    return schema.validateSync(body[field]);
  } catch (error) {
    throw invalidRequest(field, error.message);
  }
}

const provider = (name) => ({
  clientId: `foredue-${name}`,
  authorizationEndpoint: `https://${name}.example/authorize`,
  redirectUri: `${FAKE_ORIGIN}/auth/callback`,
});

/** Each route gives its reply's body, or nothing for a 204. Any consent is taken as good. */
export function fakeRoutes(accounts) {
  const { authenticate } = accounts;
  return {
    'GET /health': () => ({ status: 'ok' }),
    'GET /auth/providers': () => ({ google: provider('google'), twitter: provider('twitter') }),
    'POST /auth/email/send': ({ body }) => accounts.sendMail(read(body, 'email', emailAddress)),
    'POST /auth/email/peek': ({ body }) => ({ email: accounts.mailWithToken(body.token).to }),
    'POST /auth/email/verify': ({ body }) =>
      accounts.redeem(
        body.token
          ? accounts.mailWithToken(body.token)
          : accounts.mailWithCode(
              read(body, 'email', emailAddress),
              read(body, 'code', signInCode),
            ),
      ),
    'POST /auth/google': () => accounts.signIn('maya@google.example', 'google'),
    'POST /auth/twitter': () => accounts.signIn(null, 'twitter'),
    'POST /auth/sign-out': ({ token }) => authenticate(token) && accounts.signOut(token),
    'DELETE /account': ({ token }) => accounts.erase(authenticate(token)),
    'POST /sync': ({ token, body }) => authenticate(token).records.push(body),
    'GET /sync': ({ token, query }) => authenticate(token).records.pull(Number(query.since ?? 0)),
  };
}
