import { isOnPlan } from '../focus/sessionStatus';
import { currentSession, endOfRun, isRunningOn, type StudyBreak } from '../focus/timer';
import type { FocusSession } from '../records/focusSession';
import { derivedId } from '../records/ids';
import type { Submission } from '../records/submission';
import { dueDateOf, hasDueTime } from '../submissions/deadline';
import { formatMinutes } from '../text/duration';
import { joinFacts } from '../text/facts';
import { addDays } from '../time/plainDate';
import { DAY, MINUTE } from '../time/units';
import { timeOf, type Clock } from '../time/zone';
import type { Reminder, ReminderSettings } from './reminder';

/** iOS keeps no more than this. One place is left for the timer's notice. */
const SYSTEM_LIMIT = 64;

export interface ReminderSources {
  /** Earliest deadline first. */
  openSubmissions: readonly Submission[];
  submissionsById: ReadonlyMap<string, Submission>;
  sessions: readonly FocusSession[];
  settings: ReminderSettings;
  studyBreak: StudyBreak | null;
  deviceId: string;
}

type Draft = Omit<Reminder, 'id'>;

function remindersFor(
  { id, title, subject, dueAt }: Submission,
  settings: ReminderSettings,
  { now, zone }: Clock,
): Draft[] {
  if (dueAt === null || Date.parse(dueAt) < now - DAY) return [];
  const drafts: Draft[] = [];
  const add = (at: number, due: string): void => {
    if (at > now)
      drafts.push({ at, title, body: joinFacts(due, subject), target: { kind: 'submission', id } });
  };
  if (settings.eveningBefore) {
    add(timeOf(addDays(dueDateOf(dueAt, zone), -1), settings.eveningTime, zone), 'Due tomorrow');
  }
  if (settings.beforeDeadline && hasDueTime(dueAt)) {
    add(
      Date.parse(dueAt) - settings.leadMinutes * MINUTE,
      `Due in ${formatMinutes(settings.leadMinutes)}`,
    );
  }
  return drafts;
}

function deadlineReminders({ openSubmissions, settings }: ReminderSources, clock: Clock): Draft[] {
  const drafts: Draft[] = [];
  for (const submission of openSubmissions) {
    const next = remindersFor(submission, settings, clock);
    // Reminders come within two days of their deadline, so none further on can be among the nearest.
    const cutOff = (drafts[SYSTEM_LIMIT]?.at ?? Infinity) + 4 * DAY;
    if (next.some(({ at }) => at > cutOff)) break;
    drafts.push(...next);
  }
  return drafts;
}

function titleOf(session: FocusSession, { submissionsById }: ReminderSources): string {
  return submissionsById.get(session.submissionId ?? '')?.title ?? 'Focus session';
}

function sessionReminders(sources: ReminderSources): Draft[] {
  if (!sources.settings.sessionStart) return [];
  return sources.sessions
    .filter((session) => isOnPlan(session, sources.submissionsById))
    .map((session) => ({
      at: Date.parse(session.startAt),
      title: titleOf(session, sources),
      body: joinFacts('Time to start', formatMinutes(session.plannedMinutes), session.place),
      target: { kind: 'session', id: session.id },
    }));
}

function breakNotice({ studyBreak }: ReminderSources): Draft[] {
  if (!studyBreak) return [];
  const target = { kind: 'timer', id: studyBreak.afterSessionId } as const;
  return [
    { at: studyBreak.endsAt, title: 'Break’s over', body: 'Ready for another round?', target },
  ];
}

function timerNotice(sources: ReminderSources): Draft[] {
  if (!sources.settings.timerEnd) return [];
  const session = currentSession(sources.sessions);
  if (!session || !isRunningOn(sources.deviceId, session)) return breakNotice(sources);
  const body = joinFacts(
    `${formatMinutes(session.plannedMinutes)} focused`,
    titleOf(session, sources),
  );
  return [
    { at: endOfRun(session), title: 'Time’s up', body, target: { kind: 'timer', id: session.id } },
  ];
}

/** The nearest reminders that the records call for. The rest follow as these pass. */
export function wantedReminders(sources: ReminderSources, clock: Clock): Reminder[] {
  const isAhead = ({ at }: Draft): boolean => at > clock.now;
  const nearest = [...deadlineReminders(sources, clock), ...sessionReminders(sources)]
    .filter(isAhead)
    .sort((a, b) => a.at - b.at)
    .slice(0, SYSTEM_LIMIT - 1);
  return [...timerNotice(sources).filter(isAhead), ...nearest].map((draft) => ({
    ...draft,
    id: derivedId(JSON.stringify(draft)),
  }));
}
