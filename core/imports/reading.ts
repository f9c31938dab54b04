import type { DueAt } from '../submissions/deadline';
import type { Instant } from '../time/instant';

export interface FoundCourse {
  key: string;
  name: string;
}

export interface FoundWork {
  /** Names the work within its school, and is the same at every reading. */
  key: string;
  title: string;
  dueAt: DueAt | null;
  url: string | null;
  course: FoundCourse | null;
  /** Left out by calendars, which don't know what has been handed in. */
  progress?: { done: boolean; at: Instant | null };
}

/** What one look at Canvas, a feed or a file found. */
export interface Reading {
  source: 'canvas' | 'calendar';
  via: 'token' | 'calendar';
  /** The hosts by which this Canvas is known. Other calendars' keys need no school. */
  hosts: string[];
  work: FoundWork[];
  /** Courses (by token) or events (by calendar) that could not be read. */
  unreadable: number;
}
