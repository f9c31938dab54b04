import { DAY } from '../time/units';
import type { Booking } from './bookings';
import { freeTimeIn } from './freeTime';
import { packByUrgency } from './packByUrgency';
import { packEarly } from './packEarly';
import { packLate } from './packLate';
import { firstSessionLength, upToFive } from './sessionLength';
import { withBookings, withDailyMax, type Situation } from './situation';
import { spread } from './spread';
import { WEEK_DAYS } from './studyDays';
import { unbooked, withoutSessions, type Task } from './tasks';

/** Days filled only halfway, which leaves room for the work that has not been set yet. */
function atEasyPace(situation: Situation): Situation {
  return withDailyMax(situation, upToFive(situation.preferences.dailyMaxMinutes / 2));
}

/** All that is due this week, and whatever the later weeks could not finish early and at ease. */
function workForThisWeek(situation: Situation): Task[] {
  const tasks = unbooked(situation.tasks, situation.bookings);
  const laterWeeks = atEasyPace({ ...situation, days: situation.days.slice(WEEK_DAYS) });
  const dayEarly = tasks.map((task) => ({ ...task, deadline: task.deadline - DAY }));
  return packLate(dayEarly, freeTimeIn(laterWeeks))
    .map(({ left }, at) => ({ ...tasks[at]!, minutes: left }))
    .filter(({ minutes }) => minutes > 0);
}

/**
 * Taken by urgency, a task can have any time before its deadline: all of that time is as good for
 * the tasks after it. So spreading costs only the odd minutes between sessions. Where those are
 * missed, the tasks up to the one that came short are packed tightly instead.
 */
function arrange(tasks: readonly Task[], week: Situation, tightCount = 0): Booking[] {
  const tightOrder = packByUrgency(tasks.slice(0, tightCount), week).map(({ task }) => task);
  const free = freeTimeIn(week);
  const placements = [
    ...packEarly(tightOrder, free),
    ...tasks.slice(tightCount).map((task) => spread(task, free, week.clock.zone)),
  ];
  const lastShort = placements.map(({ left }) => left > 0).lastIndexOf(true);
  return lastShort < tightCount
    ? placements.flatMap(({ sessions }) => sessions)
    : arrange(tasks, week, lastShort + 1);
}

/** Work without a deadline gets one session at a time, and only on a light day. */
function fillLightDays(week: Situation): Booking[] {
  const free = freeTimeIn(atEasyPace(week));
  return withoutSessions(week.undated, week.bookings).flatMap((task) => {
    const minutes = firstSessionLength(task.minutes, week.preferences.sessionMinutes);
    return spread({ ...task, minutes }, free, week.clock.zone).sessions;
  });
}

/** New sessions for the next seven days, around those that are booked. */
export function proposeSessions(situation: Situation): Booking[] {
  const week = { ...situation, days: situation.days.slice(0, WEEK_DAYS) };
  const dated = arrange(workForThisWeek(situation), week);
  return [...dated, ...fillLightDays(withBookings(week, dated))];
}
