import { expect } from '@playwright/test';

export const button = (page, name) => page.getByRole('button', { name, exact: true });
export const field = (page, label) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });
export const text = (page, words) =>
  page.getByText(words, { exact: true }).filter({ visible: true });
export const tap = (page, name) => button(page, name).click();
export const openTab = (page, name) => page.getByRole('tab', { name }).click();
export const choose = (page, name) => page.getByRole('radio', { name, exact: true }).click();

export const expectHome = (page) =>
  expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();

/** Closing a screen updates the URL asynchronously. Await this before a reload or a `goto`. */
export const expectPath = (page, path) => expect(page).toHaveURL((url) => url.pathname === path);

export async function startTrial(page) {
  await page.goto('/');
  await tap(page, 'Try without account');
  await expectHome(page);
}

/** Opens the app as an account from `backend.signIn()`, for tests that are not about signing in. */
export async function openSignedIn(page, { token, user }, path = '/') {
  await page.goto('/health');
  await page.evaluate(
    (session) => localStorage.setItem('foredue.session', JSON.stringify(session)),
    { token, user },
  );
  await page.goto(path);
}

export const row = (page, title) =>
  page.getByRole('button').filter({ has: page.getByText(title, { exact: true }) });
export const tick = (page, title) =>
  page
    .getByRole('checkbox', { name: `Done: ${title}` })
    .first()
    .click();

export async function fillIn(page, fields) {
  for (const [label, value] of Object.entries(fields)) await field(page, label).fill(value);
}

/** From Home. `chips` are tapped in order after the fields are filled. */
export async function addSubmission(page, fields, chips = []) {
  await tap(page, 'Add submission');
  await fillIn(page, fields);
  for (const chip of chips) await tap(page, chip);
  await tap(page, 'Save');
  await expect(row(page, fields.Title).first()).toBeVisible();
  await expectPath(page, '/');
}

/** From the timetable, in a cell such as "Tuesday, period 2". */
export async function addClass(page, cell, fields, week?) {
  await tap(page, `Add class: ${cell}`);
  await fillIn(page, fields);
  if (week) await choose(page, week);
  await tap(page, 'Save');
  await expect(button(page, `${fields.Subject}, ${cell}`)).toBeVisible();
  await expectPath(page, '/timetable');
}

/** A Monday in the past, since the server caps stamps from the future. */
export const MONDAY_MORNING = new Date('2026-11-02T09:00:00Z');

export async function startTrialOnMonday(page) {
  await page.clock.install({ time: MONDAY_MORNING });
  await startTrial(page);
}

export const setHidden = (page, isHidden) =>
  page.evaluate(
    (value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    isHidden ? 'hidden' : 'visible',
  );

export const untilInstalled = (page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller !== null);

export async function chooseFile(page, opener, file) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, opener)]);
  await chooser.setFiles(file);
}

export async function quickAdd(page, line) {
  await field(page, 'Quick add').fill(line);
  await page.keyboard.press('Enter');
}

/** Opens the app afresh at a later time. The page's clock must be installed. */
export async function returnAt(page, time, path = '/') {
  await page.goto('about:blank');
  await page.clock.setSystemTime(time);
  await page.goto(path);
}

/** From Plan: runs today's session for a submission to its end, and answers the completion card. */
export async function workThrough(page, title, minutes, answer) {
  await tap(page, new RegExp(`^Start ${title}, Today`));
  await expect(button(page, 'Pause')).toBeVisible();
  await page.clock.fastForward(minutes * 60_000);
  await expect(text(page, `${minutes} focused minutes`)).toBeVisible();
  await tap(page, answer);
  await expect(button(page, 'Plan my week')).toBeVisible();
  await expectPath(page, '/plan');
}

export const chooseCalendar = (page, content) =>
  chooseFile(page, /^Choose (another )?file$/, {
    name: 'term.ics',
    mimeType: 'text/calendar',
    buffer: Buffer.from(content),
  });
