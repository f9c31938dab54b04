import { describe, expect, test } from 'vitest';
import { readCalendar } from '@foredue/core/calendar/readCalendar';
import { aCalendar, aMoodleEvent, anEvent } from '../../fixtures/calendars';
import { clockAt } from '../../fixtures/clock';

const clock = clockAt('2027-01-11 09:00', 'America/Los_Angeles');
const read = (...lines) => readCalendar(aCalendar(...lines), clock);
const titles = (...lines) => read(...lines).work.map(({ title }) => title);
const NOON = '20270120T120000Z';

describe('Canvas', () => {
  const canvasEvent = (uid, summary, start = `DTSTART:${NOON}`, fragment = 'assignment_42') =>
    anEvent(
      `UID:event-${uid}`,
      start,
      `SUMMARY:${summary}`,
      `URL;VALUE=URI:https://school.example/calendar?include_contexts=cour\r\n se_7&month=01#${fragment}`,
    );

  test('a date-only deadline on 20 January is the 20th in Los Angeles', () => {
    const allDay = 'DTSTART;VALUE=DATE;VALUE=DATE:20270120';
    expect(read(canvasEvent('assignment-42', 'Essay [draft] [ENG 101]', allDay))).toEqual({
      source: 'canvas',
      via: 'calendar',
      hosts: ['school.example'],
      unreadable: 0,
      work: [
        {
          key: '42',
          title: 'Essay [draft]',
          dueAt: '2027-01-20',
          url: 'https://school.example/courses/7/assignments/42',
          course: { key: '7', name: 'ENG 101' },
        },
      ],
    });
  });

  test('a due date of the student’s own is still the same assignment', () => {
    const { work } = read(
      canvasEvent('assignment-override-9', 'Essay (final) (Group B) [ENG 101]'),
    );
    expect(work).toMatchObject([{ key: '42', title: 'Essay (final)' }]);
  });

  test.each([
    ['sub-assignment', 'Poems Reply to Topic', 'Poems Required Replies (2)'],
    [
      'assignment-override',
      'Poems Reply to Topic (Group B)',
      'Poems Required Replies (2) (Group B)',
    ],
    ['sub-assignment', 'Poems', 'Poems'],
  ])('the checkpoints of a discussion stay apart: %s, %s', (kind, topic, replies) => {
    const { work } = read(
      canvasEvent(`${kind}-2`, `${replies} [ENG 101]`, 'DTSTART:20270123T120000Z'),
      canvasEvent(`${kind}-1`, `${topic} [ENG 101]`),
    );
    expect(work).toMatchObject([
      { key: '42/reply_to_topic', title: 'Poems (first post)', dueAt: '2027-01-20T12:00:00.000Z' },
      { key: '42/reply_to_entry', title: 'Poems (replies)', dueAt: '2027-01-23T12:00:00.000Z' },
    ]);
  });

  test('calendar events are not work', () => {
    expect(
      titles(canvasEvent('calendar-event-5', 'Lecture', undefined, 'calendar_event_5')),
    ).toEqual([]);
  });
});

describe('Moodle', () => {
  test('a deadline has its course, and loses its suffix and HTML escapes', () => {
    expect(
      read(aMoodleEvent(1, 'Labs &amp\\; rep\r\n\torts is due', NOON, 'BIO 110')),
    ).toMatchObject({
      source: 'calendar',
      work: [
        { title: 'Labs & reports', dueAt: '2027-01-20T12:00:00.000Z', course: { name: 'BIO 110' } },
      ],
    });
  });

  test('a lecture without a length is left out, unless its course’s language is unknown', () => {
    const events = [
      aMoodleEvent(1, 'Essay is due', NOON),
      aMoodleEvent(2, 'Lecture 3', NOON),
      aMoodleEvent(3, 'Essee on palautettava', NOON, 'SUOMI'),
    ];
    expect(titles('PRODID:-//Moodle Pty Ltd//EN', ...events)).toEqual([
      'Essay',
      'Essee on palautettava',
    ]);
  });

  test('openings are left out, in mixed languages', () => {
    const summaries = [
      'Quiz opens',
      'Quiz closes',
      'Test öffnet',
      'Blatt 3 ist fällig.',
      'QCM s’ouvre',
      'Se abre Tema 2',
      'Se cierra Tema 2',
    ];
    expect(titles(...summaries.map((summary, id) => aMoodleEvent(id, summary, NOON)))).toEqual([
      'Quiz',
      'Blatt 3',
      'Tema 2',
    ]);
  });

  test('a title that only mentions opening is kept', () => {
    expect(titles(aMoodleEvent(1, 'How a flower opens is due', NOON))).toEqual([
      'How a flower opens',
    ]);
  });
});

describe('Brightspace', () => {
  const brightspace = (...events) =>
    read(
      'PRODID:-//D2L//NONSGML v1.0//EN',
      ...events.map(([summary, start = `:${NOON}`], id) =>
        anEvent(
          `UID:66-${id}@d2l.example`,
          `SUMMARY:${summary}`,
          `DTSTART${start}`,
          'LOCATION:Physics',
        ),
      ),
    ).work;

  test('of an activity’s three events, the due one is the deadline', () => {
    expect(
      brightspace(['Lab - Available'], ['Lab - Due'], ['Lab - Availability Ends']),
    ).toMatchObject([{ key: '66-1@d2l.example', title: 'Lab', course: { name: 'Physics' } }]);
  });

  test('a quiz with no due date is due when it closes', () => {
    expect(brightspace(['Quiz - Available'], ['Quiz - Availability Ends'])).toMatchObject([
      { title: 'Quiz' },
    ]);
  });

  test('an all-day event is work only if it says so', () => {
    const allDay = ';VALUE=DATE:20270120';
    expect(brightspace(['Reading week', allDay], ['Revisions due', allDay])).toMatchObject([
      { title: 'Revisions due' },
    ]);
  });
});

test('a Blackboard item keeps its key from one export to the next', () => {
  const exported = (wrapper) =>
    read(
      'PRODID:-//Blackboard//EN',
      anEvent(
        `UID:${wrapper}-_blackboard.platform.gradebook2.GradableItem-_55_1@${wrapper}`,
        'SUMMARY:Essay',
        `DTSTART:${NOON}`,
      ),
      anEvent(
        'UID:_blackboard.data.calendar.CalendarEntry-_9_1',
        'SUMMARY:Open day',
        `DTSTART:${NOON}`,
      ),
    ).work;
  expect(exported('monday')).toMatchObject([{ title: 'Essay', course: null }]);
  expect(exported('tuesday')).toEqual(exported('monday'));
});

describe('any other calendar', () => {
  test('gives its moments, single days and to-dos', () => {
    expect(
      titles(
        anEvent('SUMMARY:Moment', `DTSTART:${NOON}`),
        anEvent('SUMMARY:Day', 'DTSTART;VALUE=DATE:20270120', 'DTEND;VALUE=DATE:20270121'),
        anEvent('SUMMARY:Poster deadline', `DTSTART:${NOON}`, 'DURATION:PT1H'),
        ['BEGIN:VTODO', 'SUMMARY:To-do', `DUE:${NOON}`, 'END:VTODO'],
      ),
    ).toEqual(['Moment', 'Day', 'Poster deadline', 'To-do']);
  });

  test('leaves out lectures, holidays, series and what was cancelled', () => {
    expect(
      titles(
        anEvent('SUMMARY:Lecture', `DTSTART:${NOON}`, 'DTEND:20270120T130000Z'),
        anEvent('SUMMARY:Moved due to snow', `DTSTART:${NOON}`, 'DURATION:PT50M'),
        anEvent('SUMMARY:Lecture: due process', `DTSTART:${NOON}`, 'DURATION:PT50M'),
        anEvent('SUMMARY:Half term', 'DTSTART;VALUE=DATE:20270215', 'DTEND;VALUE=DATE:20270220'),
        anEvent('SUMMARY:Assembly', `DTSTART:${NOON}`, 'RRULE:FREQ=WEEKLY'),
        anEvent('SUMMARY:Essay', `DTSTART:${NOON}`, 'STATUS:CANCELLED'),
      ),
    ).toEqual([]);
  });

  test('keeps only web links', () => {
    const { work } = read(anEvent('SUMMARY:Essay', `DTSTART:${NOON}`, 'URL:javascript:alert(1)'));
    expect(work[0].url).toBeNull();
  });
});
