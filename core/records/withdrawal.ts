import { flag } from './fields';

export const withdrawalFields = {
  deleted: flag('Deleted').default(false),
  /** Deleted by a repeat or the planner rather than by the student, so it may be brought back. */
  withdrawn: flag('Withdrawn').default(false),
};

export const WITHDRAWN = { deleted: true, withdrawn: true };
export const RESTORED = { deleted: false, withdrawn: false };
