import { DAY } from '@foredue/core/time/units';
import type { Context } from '../context';
import { deleteExpired, deleteUnusedSince } from '../db/queries/housekeeping';
import type { Feature } from './feature';

/** How long a device can be away and still be told that its account was deleted. */
const MEMORY = 400 * DAY;

export function housekeeping({ db, now }: Context): Feature {
  return {
    tasks: {
      deleteExpired: () => deleteExpired(db, new Date(now())),
      deleteUnused: () => deleteUnusedSince(db, new Date(now() - MEMORY)),
    },
    cronItems: [
      { task: 'deleteExpired', match: '*/15 * * * *' },
      { task: 'deleteUnused', match: '20 3 * * 0' },
    ],
  };
}
