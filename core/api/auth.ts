import { object, string, type InferType } from 'yup';
import { text } from '../records/fields';
import type { Instant } from '../time/instant';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_LINK_MINUTES = 15;

export const emailAddress = string()
  .trim()
  .lowercase()
  .required('Enter your e-mail address')
  .max(254, 'That e-mail address is too long')
  .email('That doesn’t look like an e-mail address');

export const signInCode = string()
  .transform((typed: unknown) => (typeof typed === 'string' ? typed.replace(/[\s-]/g, '') : typed))
  .required('Enter the code from the e-mail')
  .matches(
    new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`),
    `The code has ${SIGN_IN_CODE_LENGTH} digits`,
  );

export interface User {
  id: string;
  authMethod: 'email' | 'google' | 'twitter';
  email: string | null;
  createdAt: Instant;
}

export interface SignedIn {
  token: string;
  user: User;
}

export type ProviderName = 'google' | 'twitter';

/** What `GET /auth/providers` answers. A provider that is not set up is null. */
export type Providers = Record<
  ProviderName,
  { clientId: string; authorizationEndpoint: string; redirectUri: string } | null
>;

/** Where `/auth/callback` forwards consent. The `state` begins with the key and a dot. */
export const CONSENT_RETURN = { app: 'foredue://consent', web: '/consent' } as const;

export const PROVIDER_LABELS: Record<ProviderName, string> = {
  google: 'Google',
  twitter: 'Twitter',
};

/** What the app holds once the student has agreed. The backend, which has the secret, exchanges it. */
export const consentBody = object({
  code: text('Code', 2000).required(),
  codeVerifier: text('Code verifier', 128).required(),
});

export type Consent = InferType<typeof consentBody>;
