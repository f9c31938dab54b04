export interface HandIn {
  submittedAt?: string;
  excused?: boolean;
  graded?: boolean;
  redoRequested?: boolean;
}

export interface Deadline {
  dueAt: string | null;
  /** The student's own due date, where a teacher has given them one. */
  ownDueAt?: string;
  handIn?: HandIn;
}

export interface Checkpoint extends Deadline {
  tag: 'reply_to_topic' | 'reply_to_entry';
}

export interface Assignment extends Deadline {
  id: string;
  name: string;
  checkpoints?: Checkpoint[];
}

export interface Course {
  id: string;
  name: string;
  code: string;
  role?: 'student' | 'ta';
  access?: 'open' | 'forbidden' | 'restrictedByDate' | 'concluded';
  assignments: Assignment[];
}

/** What the stand-in serves. Change it, and the next request sees the change. */
export interface School {
  timeZone: string;
  courses: Course[];
  tokens: Record<string, 'valid' | 'expired'>;
  /** The secret part of the student's calendar addresses. */
  feedSecret: string;
  fault?: 'down' | 'silent' | 'signInPage';
  /** How many of the next API requests are throttled, whatever the token has left. */
  throttleNext?: number;
  maxPerPage?: number;
}
