import type { FocusSession } from '../records/focusSession';
import type { Edit } from '../sync/edit';
import { toInstant } from '../time/instant';
import { MINUTE } from '../time/units';

type SessionEdit = Edit<'focusSession'>;

/** A rest after a session. It stays on the device, and counts for nothing. */
export interface StudyBreak {
  afterSessionId: string;
  endsAt: number;
}

export function isUnderway({ state }: FocusSession): boolean {
  return state === 'running' || state === 'paused';
}

export function isRunningOn(deviceId: string, { state, runDeviceId }: FocusSession): boolean {
  return state === 'running' && runDeviceId === deviceId;
}

/** When the session began or, if it has not, when it is planned to. */
export function startOf(session: FocusSession): number {
  return Date.parse(session.startedAt ?? session.startAt);
}

function runStartOf(session: FocusSession): number {
  return session.runStartedAt === null ? startOf(session) : Date.parse(session.runStartedAt);
}

function bankedMs(session: FocusSession): number {
  // A client of the API may record whole minutes alone.
  return Math.max(session.focusedMs, session.actualMinutes * MINUTE);
}

function focusedMs(session: FocusSession, now: number): number {
  const currentRun = session.state === 'running' ? Math.max(0, now - runStartOf(session)) : 0;
  return Math.min(bankedMs(session) + currentRun, session.plannedMinutes * MINUTE);
}

export function focusedMinutes(session: FocusSession, now: number): number {
  return Math.floor(focusedMs(session, now) / MINUTE);
}

export function remainingMs(session: FocusSession, now: number): number {
  return session.plannedMinutes * MINUTE - focusedMs(session, now);
}

/** When a running session's countdown reaches zero. */
export function endOfRun(session: FocusSession): number {
  return runStartOf(session) + session.plannedMinutes * MINUTE - bankedMs(session);
}

/** The session on the timer. Two devices can each start one while offline: the later holds it. */
export function currentSession(sessions: readonly FocusSession[]): FocusSession | undefined {
  return sessions
    .filter(isUnderway)
    .sort((a, b) => runStartOf(b) - runStartOf(a) || a.id.localeCompare(b.id))[0];
}

function halt(session: FocusSession, state: 'paused' | 'abandoned', now: number): SessionEdit {
  return {
    entity: 'focusSession',
    id: session.id,
    fields: {
      state: remainingMs(session, now) === 0 ? 'completed' : state,
      focusedMs: focusedMs(session, now),
      actualMinutes: focusedMinutes(session, now),
      runStartedAt: null,
    },
  };
}

export function pauseTimer(session: FocusSession, now: number): SessionEdit[] {
  return session.state === 'running' ? [halt(session, 'paused', now)] : [];
}

export function stopTimer(session: FocusSession, now: number): SessionEdit[] {
  return isUnderway(session) ? [halt(session, 'abandoned', now)] : [];
}

/** Stamped no later than the record, so that whatever the student did with it elsewhere stands. */
function endUnasked(session: FocusSession, at: number): SessionEdit {
  return { ...halt(session, 'abandoned', at), stamp: session.updatedAt };
}

/** Starts or resumes a session. Any other that is underway stops, with its minutes counted. */
export function runTimer(
  session: FocusSession,
  sessions: readonly FocusSession[],
  deviceId: string,
  now: number,
): SessionEdit[] {
  if (session.state !== 'planned' && session.state !== 'paused') return [];
  const others = sessions.filter((other) => isUnderway(other) && other.id !== session.id);
  return [
    ...others.map((other) => endUnasked(other, now)),
    {
      entity: 'focusSession',
      id: session.id,
      fields: {
        state: 'running',
        startedAt: session.startedAt ?? toInstant(now),
        runStartedAt: toInstant(now),
        runDeviceId: deviceId,
      },
    },
  ];
}

/** Ends this device's timers that have run out, or that a later one has replaced. */
export function settleTimers(
  sessions: readonly FocusSession[],
  deviceId: string,
  now: number,
): SessionEdit[] {
  const current = currentSession(sessions);
  if (!current) return [];
  return sessions
    .filter((session) => isUnderway(session) && session.runDeviceId === deviceId)
    .filter((session) => session !== current || remainingMs(session, now) === 0)
    .map((session) => endUnasked(session, session === current ? now : runStartOf(current)));
}
