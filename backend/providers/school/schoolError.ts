export type SchoolErrorCode =
  | 'address_not_allowed'
  | 'school_unreachable'
  | 'too_much_data'
  | 'not_canvas'
  | 'canvas_token_invalid'
  | 'not_a_calendar';

/** Its message is for the student. It has no `cause`, which would carry their secret into logs. */
export class SchoolError extends Error {
  constructor(
    readonly code: SchoolErrorCode,
    message: string,
  ) {
    super(message);
  }
}
