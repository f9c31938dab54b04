import { PROVIDER_LABELS, type ProviderName } from '@foredue/core/api/auth';
import { SECOND } from '@foredue/core/time/units';
import type { Context } from '../../context';
import { Refusal } from '../../services/refusal';
import type { OAuthClient } from '../../settings';

export const PROVIDER_TIMEOUT = 10 * SECOND;

/** The provider no longer honours a code or token. Never a 401, which would sign the device out. */
export class GrantRefused extends Refusal {
  constructor(provider: ProviderName) {
    super(
      400,
      'consent_invalid',
      `${PROVIDER_LABELS[provider]} didn’t confirm that. Please try again.`,
    );
  }
}

export function providerFailed({ log }: Context, provider: ProviderName, err: unknown): Refusal {
  log.error({ err, provider }, 'provider failed');
  const message = `${PROVIDER_LABELS[provider]} isn’t answering. Try again in a moment.`;
  return new Refusal(502, 'provider_unavailable', message);
}

export function clientFor({ settings }: Context, provider: ProviderName): OAuthClient {
  const client = settings[provider];
  if (client) return client;
  throw new Refusal(
    422,
    'provider_not_set_up',
    `${PROVIDER_LABELS[provider]} isn’t set up on this server`,
  );
}
