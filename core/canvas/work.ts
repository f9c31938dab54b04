import { shorten } from '../imports/shorten';
import { MAX_TITLE_LENGTH } from '../records/submission';

const CHECKPOINT_LABELS = new Map([
  ['reply_to_topic', ' (first post)'],
  ['reply_to_entry', ' (replies)'],
]);

interface Assignment {
  id: string;
  name: string;
  /** Set for one of the two deadlines of a discussion. */
  checkpoint?: string;
}

/** Token and feed both name work through this, so that they arrive at one submission. */
export function nameCanvasWork({ id, name, checkpoint }: Assignment): {
  key: string;
  title: string;
} {
  if (checkpoint === undefined) return { key: id, title: name };
  const label = CHECKPOINT_LABELS.get(checkpoint) ?? '';
  return {
    key: `${id}/${checkpoint}`,
    title: shorten(name, MAX_TITLE_LENGTH - label.length) + label,
  };
}

export function assignmentUrl(origin: string, courseId: string, assignmentId: string): string {
  return `${origin}/courses/${courseId}/assignments/${assignmentId}`;
}
