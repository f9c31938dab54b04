import { createHash, randomBytes } from 'node:crypto';
import { apiClient, deviceOf } from './apiClient';

/** The sign-in mails that an inbox holds, oldest first, each with its link, token and code. */
export async function signInMails(inbox, address?) {
  const mails = (await inbox.mails()).map(({ to, from, subject, text, html }) => {
    const [link, token] = text.match(/\S+#token=(\S+)/);
    return {
      to: to[0].address,
      from: from[0],
      subject,
      text,
      html,
      link,
      token,
      code: text.match(/^\d{6}$/m)[0],
    };
  });
  return mails.filter(({ to }) => !address || to === address.trim().toLowerCase());
}

export const anAddress = () => `student-${randomBytes(6).toString('hex')}@school.example`;

export async function signInByMail(baseURL, inbox, email = anAddress()) {
  const api = apiClient({ baseURL });
  const sent = await api.post('/auth/email/send', { email });
  if (sent.status !== 204) throw new Error(`No mail was sent: ${sent.data.message}`);
  const { token } = (await signInMails(inbox, email)).at(-1);
  return deviceOf({ baseURL }, (await api.post('/auth/email/verify', { token })).data);
}

/** Answers a stand-in's consent page as a browser would, and gives what the app would then hold. */
export async function consentAt(provider, redirectUri, { login, tasks = true, ...params }) {
  const [codeVerifier, nonce] = [32, 12].map((size) => randomBytes(size).toString('base64url'));
  const browser = apiClient({ baseURL: provider.url });
  const answer = new URLSearchParams({ login, ...(tasks && { tasks: 'on' }) });
  const answered = await browser.post('/consent', answer, {
    params: {
      response_type: 'code',
      client_id: provider.client.id,
      redirect_uri: redirectUri,
      code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
      code_challenge_method: 'S256',
      nonce,
      ...params,
    },
  });
  const { headers } = await browser.get(answered.headers.location);
  return { code: new URL(headers.location).searchParams.get('code'), codeVerifier, nonce };
}
