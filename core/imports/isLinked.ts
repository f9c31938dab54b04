import type { CalendarFeed } from '../records/calendarFeed';
import type { CanvasLink } from '../records/canvasLink';
import type { Submission } from '../records/submission';
import { hostOf } from './schoolAddress';

export interface SchoolLinks {
  canvas: CanvasLink | undefined;
  feeds: readonly CalendarFeed[];
}

/**
 * Whether a link may set this work's title and due date back. Calendar work does not say which
 * calendar it came from, so any feed may.
 */
export function isLinked(
  { source, externalUrl }: Submission,
  { canvas, feeds }: SchoolLinks,
): boolean {
  if (source !== 'canvas') return source === 'calendar' && feeds.length > 0;
  return canvas !== undefined || feeds.some(({ host }) => host === hostOf(externalUrl ?? ''));
}
