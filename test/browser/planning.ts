import { expect } from '@playwright/test';
import { newSubmission } from '../harness/changes';
import { openSignedIn, openTab, text } from './student';

export const MONDAY_NOON = new Date('2025-01-13T12:00:00Z');

/** A submission that was set last week, and is due on a day of January 2025. */
export const homework = (title, day, estimateMinutes = null) =>
  newSubmission({ title, dueAt: `2025-01-${day}`, estimateMinutes, ...SET_LAST_WEEK });

export const SET_LAST_WEEK = {
  createdAt: '2025-01-06T12:00:00.000Z',
  updatedAt: '2025-01-06T12:00:00.000Z',
};

/** Opens Plan on Monday at noon, in a new account that holds these records. */
export async function openPlan(page, backend, changes) {
  const account = await backend.signIn();
  await account.push(changes);
  await page.clock.install({ time: MONDAY_NOON });
  await openSignedIn(page, account);
  await expect(text(page, changes[0].payload.title)).toBeVisible();
  await openTab(page, 'Plan');
}

export const sessionRow = (page, start) =>
  page.getByRole('button', { name: new RegExp(`^Move ${start}`) });

/** Checks the sessions on the screen, as lines such as "Essay, Today, 16:00, 1 h". */
export const expectSessions = (page, lines) =>
  expect
    .poll(() => sessionRow(page, '').evaluateAll((rows) => rows.map((row) => row.ariaLabel)))
    .toEqual(lines.map((line) => `Move ${line}`));
