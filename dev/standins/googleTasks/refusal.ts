const REFUSALS = {
  invalid: [400, 'global', 'Request contains an invalid argument.'],
  authError: [401, 'global', 'Invalid Credentials'],
  insufficientPermissions: [403, 'global', 'Insufficient Permission'],
  accessNotConfigured: [403, 'usageLimits', 'Google Tasks API is disabled for this project.'],
  dailyLimitExceeded: [403, 'usageLimits', 'Daily Limit Exceeded'],
  quotaExceeded: [403, 'usageLimits', 'Quota Exceeded'],
  notFound: [404, 'global', 'Not Found'],
  rateLimitExceeded: [429, 'global', 'Rate Limit Exceeded'],
  backendError: [503, 'global', 'The service is currently unavailable.'],
} as const;

export type Reason = keyof typeof REFUSALS;

export class Refusal extends Error {
  readonly status: number;
  /** Google's error envelope. */
  readonly body: object;

  constructor(reason: Reason) {
    const [code, domain, message] = REFUSALS[reason];
    super(message);
    this.status = code;
    this.body = { error: { code, message, errors: [{ message, domain, reason }] } };
  }
}
