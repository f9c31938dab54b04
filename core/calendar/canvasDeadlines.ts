import { assignmentUrl, nameCanvasWork } from '../canvas/work';
import type { FoundWork } from '../imports/reading';
import type { CalendarEvent } from './events';

const COURSE_CODE = / \[((?:[^[\]]|\[[^[\]]*\])*)\]$/;
const SECTION = / \((?:[^()]|\([^()]*\))*\)$/;
const CHECKPOINT = / (Reply to Topic|Required Replies \(\d+\))$/i;

export function isFromCanvas({ uid }: CalendarEvent): boolean {
  return /^event-(assignment|sub-assignment|calendar-event)-/.test(uid);
}

// A due date of the student's own changes the UID, but never the link.
function assignmentIdOf({ url, uid }: CalendarEvent): string | undefined {
  return (/#assignment_([\d~]{1,40})$/.exec(url) ?? /^event-assignment-(\d{1,40})$/.exec(uid))?.[1];
}

function nameOf({ summary, uid }: CalendarEvent): string {
  const name = summary.replace(COURSE_CODE, '');
  return uid.startsWith('event-assignment-override-') ? name.replace(SECTION, '') : name;
}

function isCheckpoint(event: CalendarEvent): boolean {
  return (
    event.uid.startsWith('event-sub-assignment-') ||
    (event.uid.startsWith('event-assignment-override-') && CHECKPOINT.test(nameOf(event)))
  );
}

function workOf(event: CalendarEvent, id: string, checkpoint?: string): FoundWork {
  const name = checkpoint ? nameOf(event).replace(CHECKPOINT, '') : nameOf(event);
  const origin = /^https?:\/\/[\w.:-]{1,200}(?=\/)/.exec(event.url)?.[0];
  const courseId = /=course_([\d~]{1,40})/.exec(event.url)?.[1];
  const code = COURSE_CODE.exec(event.summary)?.[1];
  return {
    ...nameCanvasWork({ id, name, checkpoint }),
    dueAt: event.at,
    url: origin && courseId ? assignmentUrl(origin, courseId, id) : null,
    course: code ? { key: courseId ?? code, name: code } : null,
  };
}

export function canvasDeadlines(events: readonly CalendarEvent[]): FoundWork[] {
  const withFirstPost = new Set<string>();
  const earliestFirst = [...events].sort((a, b) => Date.parse(a.at) - Date.parse(b.at));

  return earliestFirst.flatMap((event) => {
    const id = assignmentIdOf(event);
    if (id === undefined) return [];
    if (!isCheckpoint(event)) return workOf(event, id);

    // In any language the replies end in their number, and fall due after the first post.
    if (/\(\d+\)$/.test(nameOf(event)) || withFirstPost.has(id)) {
      return workOf(event, id, 'reply_to_entry');
    }
    withFirstPost.add(id);
    return workOf(event, id, 'reply_to_topic');
  });
}
