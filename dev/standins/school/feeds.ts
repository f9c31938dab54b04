import { DAY, HOUR } from '@foredue/core/time/units';
import { dateAt, namedZone, wallTimeAt } from '@foredue/core/time/zone';
import type { Assignment, Course, Deadline, School } from './school';

// Written by hand, because a library would put right the oddities that each platform has.

const CHECKPOINT_NAMES = {
  reply_to_topic: ' Reply to Topic',
  reply_to_entry: ' Required Replies (2)',
};

interface DatedWork {
  course: Course;
  assignment: Assignment;
  id: string;
  name: string;
  due: number;
  isOwnDate: boolean;
}

function datedWork({ courses }: School): DatedWork[] {
  const open = courses.filter(({ access = 'open' }) => access === 'open');
  return open.flatMap((course) =>
    course.assignments.flatMap((assignment) => {
      const parts: (Deadline & { id: string; name: string })[] = assignment.checkpoints?.map(
        (checkpoint, index) => ({
          ...checkpoint,
          id: `${assignment.id}0${index}`,
          name: assignment.name + CHECKPOINT_NAMES[checkpoint.tag],
        }),
      ) ?? [assignment];
      return parts.flatMap(({ id, name, dueAt, ownDueAt = dueAt }) => {
        if (ownDueAt === null) return [];
        const isOwnDate = ownDueAt !== dueAt;
        return { course, assignment, id, name, due: Date.parse(ownDueAt), isOwnDate };
      });
    }),
  );
}

const escaped = (text: string): string => text.replace(/[\\;,]/g, '\\$&');
const escapedTwice = (text: string): string => escaped(text.replaceAll('&', '&amp;'));
const compact = (text: string): string => text.replace(/[-:]|\.\d+/g, '');
const utc = (time: number): string => compact(new Date(time).toISOString());
const lasting = (start: number, length = 0): string[] => [
  `DTSTART:${utc(start)}`,
  `DTEND:${utc(start + length)}`,
];

function lecture(uid: string): string[] {
  return [`UID:${uid}`, 'SUMMARY:Guest lecture', ...lasting(Date.now() + 2 * DAY, HOUR)];
}

function calendar(product: string, foldWith: ' ' | '\t', events: string[][]): string {
  const lines = events.flatMap((event) => ['BEGIN:VEVENT', ...event, 'END:VEVENT']);
  return ['BEGIN:VCALENDAR', 'VERSION:2.0', `PRODID:${product}`, ...lines, 'END:VCALENDAR', '']
    .map((line) => line.replace(/.{74}(?=.)/gu, `$&\r\n${foldWith}`))
    .join('\r\n');
}

export function canvasFeed(school: School, origin: string): string {
  const zone = namedZone(school.timeZone);
  const events = datedWork(school).map(({ course, assignment, id, name, due, isOwnDate }) => {
    const kind = assignment.checkpoints ? 'sub-assignment' : 'assignment';
    return [
      isOwnDate ? `UID:event-assignment-override-9${id}` : `UID:event-${kind}-${id}`,
      ...(wallTimeAt(due, zone) === '23:59'
        ? [`DTSTART;VALUE=DATE;VALUE=DATE:${compact(dateAt(due, zone))}`]
        : lasting(due)),
      `SUMMARY:${escaped(`${name}${isOwnDate ? ' (1 student)' : ''} [${course.code}]`)}`,
      `URL;VALUE=URI:${origin}/calendar?include_contexts=course_${course.id}#assignment_${assignment.id}`,
    ];
  });
  return calendar('icalendar-ruby', ' ', [...events, lecture('event-calendar-event-1')]);
}

export function moodleFeed(school: School): string {
  const events = datedWork(school).flatMap(({ course, id, name, due }) =>
    Object.entries({ opens: due - HOUR, 'is due': due }).map(([suffix, time], index) => [
      `UID:${id}${index}@moodle.school.example`,
      `SUMMARY:${escapedTwice(name)} ${suffix}`,
      ...lasting(time),
      `CATEGORIES:${escaped(course.code)}`,
    ]),
  );
  const product = '-//Moodle Pty Ltd//NONSGML Moodle Version 2025041400//EN';
  return calendar(product, '\t', [...events, lecture('1@moodle.school.example')]);
}

export function brightspaceFeed(school: School): string {
  const events = datedWork(school).flatMap(({ course, id, name, due }) => {
    const milestones = { Available: due - HOUR, Due: due, 'Availability Ends': due + DAY };
    return Object.entries(milestones).map(([suffix, time], index) => [
      `UID:6606-${id}${index}@brightspace.school.example`,
      `SUMMARY:${escaped(name)} - ${suffix}`,
      ...lasting(time),
      `LOCATION:${escaped(course.name)}`,
    ]);
  });
  const product = '-//D2L//NONSGML v1.0//EN';
  return calendar(product, '\t', [...events, lecture('6606-1@brightspace.school.example')]);
}

export function blackboardFeed(school: School): string {
  const zone = namedZone(school.timeZone);
  const uid = (item: string): string => `${utc(Date.now())}-_blackboard.${item}@app-server`;
  const events = datedWork(school).map(({ id, name, due }) => {
    const local = compact(`${dateAt(due, zone)}T${wallTimeAt(due, zone)}:00`);
    return [
      `UID:${uid(`platform.gradebook2.GradableItem-_${id}_1`)}`,
      `SUMMARY:${escapedTwice(name)}`,
      `DTSTART;TZID=${school.timeZone}:${local}`,
      `DTEND;TZID=${school.timeZone}:${local}`,
    ];
  });
  const notice = lecture(uid('data.calendar.CalendarEntry-_1_1'));
  return calendar('-//Blackboard//EN', ' ', [...events, notice]);
}
