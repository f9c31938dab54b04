/** A request that cannot be met, for a reason that the caller may be told. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly headers: Record<string, string | number> = {},
  ) {
    super(message);
  }
}

export function invalidRequest(field: string, problem: string): Refusal {
  return new Refusal(400, 'invalid_request', `${field}: ${problem}`);
}

export function accountDeleted(): Refusal {
  return new Refusal(401, 'account_deleted', 'This account has been deleted');
}
