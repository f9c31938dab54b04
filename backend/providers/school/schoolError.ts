import { Refusal } from '../../services/refusal';

// None is a 401, which would sign the student out of Foredue.
const STATUSES = {
  address_not_allowed: 422,
  canvas_token_invalid: 422,
  not_canvas: 422,
  not_a_calendar: 422,
  too_much_data: 422,
  school_unreachable: 502,
};

/** Its message is for the student. It has no `cause`, which would carry their secret with it. */
export class SchoolError extends Refusal {
  constructor(code: keyof typeof STATUSES, message: string) {
    super(STATUSES[code], code, message);
  }
}
