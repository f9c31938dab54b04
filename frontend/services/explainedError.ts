/** A failure that is expected to happen, with a message written for the student. */
export class ExplainedError extends Error {}
