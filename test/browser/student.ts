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
