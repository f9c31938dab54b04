import { instant, text } from './fields';

/** How a link to an outside service last fared. The server writes it, and every device shows it. */
export const linkStatusFields = {
  lastSyncAt: instant('Last sync').nullable().default(null),
  /** What the last sync changed, in the student's words. */
  lastResult: text('Last result', 200).nullable().default(null),
  /** What went wrong, in the student's words. */
  lastError: text('Last error', 500).nullable().default(null),
};

export const LINK_STATUS_FIELDS = ['lastSyncAt', 'lastResult', 'lastError'] as const;

export type LinkStatus = Record<keyof typeof linkStatusFields, string | null>;
