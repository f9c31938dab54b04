import { DAY } from '@foredue/core/time/units';
import { CANVAS_TOKENS, sampleSchool } from '../../dev/standins/school/sampleSchool';

/** Noon UTC, some days from now. */
export const inDays = (days) =>
  `${new Date(Date.now() + days * DAY).toISOString().slice(0, 10)}T12:00:00.000Z`;

export const anAssignment = (fields = {}) => ({
  id: '42',
  name: 'Essay draft',
  dueAt: inDays(7),
  ...fields,
});

export const manyAssignments = (count, firstId = 1000) =>
  Array.from({ length: count }, (_, index) =>
    anAssignment({ id: String(firstId + index), name: `Worksheet ${firstId + index}` }),
  );

export const aCourse = (assignments, fields = {}) => ({
  id: '7',
  name: 'English',
  code: 'ENG 101',
  assignments,
  ...fields,
});

/** Puts the stand-in back in working order, with these courses. */
export function resetSchool({ school, requests }, ...courses) {
  for (const setting of Object.keys(school)) delete school[setting];
  Object.assign(school, sampleSchool(), { courses, timeZone: 'America/Chicago' });
  requests.length = 0;
}

export const credentialsFor = ({ url }, token = CANVAS_TOKENS.valid) => ({ baseUrl: url, token });
