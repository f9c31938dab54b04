import { toInstant } from '@foredue/core/time/instant';
import { addDays } from '@foredue/core/time/plainDate';
import { dateAt, namedZone, timeOf } from '@foredue/core/time/zone';
import type { School } from './school';

/** Canvas treats any other token as revoked. */
export const CANVAS_TOKENS = { valid: '7~student', expired: '7~expired' };

export function sampleSchool(): School {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const zone = namedZone(timeZone);
  const inDays = (days: number, time = '23:59'): string =>
    toInstant(timeOf(addDays(dateAt(Date.now(), zone), days), time, zone));

  return {
    timeZone,
    tokens: { [CANVAS_TOKENS.valid]: 'valid', [CANVAS_TOKENS.expired]: 'expired' },
    feedSecret: 'Zq7sampleSecret',
    courses: [
      {
        id: '101',
        name: 'English Composition',
        code: 'ENG 101',
        assignments: [
          { id: '1001', name: 'Persuasive essay', dueAt: inDays(7) },
          {
            id: '1002',
            name: 'Discussion: unreliable narrators',
            dueAt: null,
            checkpoints: [
              { tag: 'reply_to_topic', dueAt: inDays(2) },
              { tag: 'reply_to_entry', dueAt: inDays(5) },
            ],
          },
          { id: '1003', name: 'Reading journal', dueAt: null },
          { id: '1004', name: 'Final portfolio', dueAt: inDays(90) },
        ],
      },
      {
        id: '102',
        name: 'Introduction to Cell and Molecular Biology, with Laboratory',
        code: 'BIO 110',
        assignments: [
          {
            id: '2001',
            name: 'Osmosis lab report',
            dueAt: inDays(3),
            ownDueAt: inDays(4, '17:00'),
          },
          {
            id: '2002',
            name: 'Safety quiz',
            dueAt: inDays(1),
            handIn: { submittedAt: inDays(-1) },
          },
        ],
      },
      {
        id: '103',
        name: 'Statistics',
        code: 'STA 200',
        access: 'restrictedByDate',
        assignments: [],
      },
    ],
  };
}
