import { readFile, truncate, writeFile } from 'node:fs/promises';
import { writeBackup } from '@foredue/core/backup/writeBackup';
import { SAVED, term } from '../fixtures/backedUpTerm';
import { holding } from '../fixtures/heldRecords';
import { deletionOf, newSubmission } from '../harness/changes';
import { expectAccessible } from './accessibility';
import { expect, test } from './fixtures';
import { button, chooseFile, openSignedIn, startTrial, tap, text } from './student';

const aFile = (content) => ({
  name: 'backup.json',
  mimeType: 'application/json',
  buffer: Buffer.from(content),
});

const chooseBackup = (page, file) => chooseFile(page, 'Choose a backup', file);

async function saveBackup(page) {
  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, 'Save a backup')]);
  expect(download.suggestedFilename()).toMatch(/^foredue-backup-[\d-]{10}\.json$/);
  return readFile(await download.path(), 'utf8');
}

test('a trial restores every kind of record once, offline, and saves them again', async ({
  page,
  context,
}) => {
  const file = aFile(writeBackup(holding(term), SAVED).text);
  await page.clock.install({ time: SAVED.now });
  await startTrial(page);
  await page.goto('/settings/backup');
  await expect(button(page, 'Save a backup')).toBeDisabled();

  await context.setOffline(true);
  await chooseBackup(page, file);
  await expect(page.getByRole('dialog')).toContainText('1 submission, 1 step');
  await expectAccessible(page);
  await tap(page, 'Restore');
  await expect(text(page, 'Backup restored')).toBeVisible();

  await context.setOffline(false);
  await page.reload();
  expect(JSON.parse(await saveBackup(page)).records).toEqual(term);
  await chooseBackup(page, file);
  await expect(text(page, 'Nothing to restore')).toBeVisible();
  await expect(button(page, 'Restore')).toBeDisabled();
});

test('work deleted by mistake is brought back, on the server too', async ({ page, backend }) => {
  const student = await backend.signIn();
  const essay = newSubmission();
  await student.push([essay]);
  await openSignedIn(page, student, '/settings/backup');
  const saved = await saveBackup(page);

  await student.push([deletionOf(essay)]);
  await page.reload();
  await chooseBackup(page, aFile(saved));
  await page.getByRole('switch', { name: 'Bring back what you deleted since' }).check();
  await tap(page, 'Restore');
  await expect.poll(() => student.records()).toMatchObject([{ deleted: false }]);
});

test('a damaged, newer or oversized file is refused with the reason', async ({ page }, info) => {
  const { text: whole } = writeBackup(holding(term), SAVED);
  const huge = info.outputPath('huge.json');
  await writeFile(huge, whole);
  await truncate(huge, 50_000_001);
  await startTrial(page);
  await page.goto('/settings/backup');

  for (const [file, reason] of [
    [aFile(whole.replace('2027-02-19', '2027-02-30')), 'damaged: holiday 1'],
    [aFile(whole.replace('"format": 1', '"format": 2')), 'newer version of Foredue'],
    [huge, 'The limit is 50 MB'],
  ]) {
    await chooseBackup(page, file);
    await expect(page.getByRole('alert')).toContainText(reason);
  }
  await expect(text(page, 'There is nothing to save yet.')).toBeVisible();
  await expectAccessible(page);
});
