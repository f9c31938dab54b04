import { describe, expect, test } from 'vitest';
import { changeFor, deletion } from '@foredue/core/sync/edit';
import { merge, overlay } from '@foredue/core/sync/merge';
import { undoOf } from '@foredue/core/sync/undo';
import { TIME_ZERO, toInstant } from '@foredue/core/time/instant';
import { aSubmission } from '../../fixtures/records';

const NOW = 10_000;
const essay = aSubmission({ updatedAt: toInstant(5000) });
const change = (at, values, op = 'upsert') => ({
  entity: 'submission',
  entityId: essay.id,
  op,
  payload: { ...values, updatedAt: toInstant(at) },
});
const created = change(1000, { title: 'Essay', status: 'open', source: 'manual' });
const mergeAll = (...changes) =>
  changes.reduce((current, next) => merge(current, next, NOW), undefined).record;

describe('merge', () => {
  test('edits of different fields both stand, whatever their order', () => {
    const record = mergeAll(
      created,
      change(3000, { notes: 'p. 12' }),
      change(2000, { status: 'done' }),
    );
    expect(record).toMatchObject({ notes: 'p. 12', status: 'done', updatedAt: toInstant(3000) });
  });

  test('the later stamp wins, and a tie goes to the later arrival', () => {
    const second = change(3000, { title: 'Second' });
    expect(mergeAll(created, second, change(2000, { title: 'Stale' })).title).toBe('Second');
    expect(mergeAll(created, second, change(3000, { title: 'Tied' })).title).toBe('Tied');
  });

  test('fields that belong together lose together', () => {
    const reopened = change(3000, { status: 'open' });
    const ticked = change(2000, { status: 'done', doneAt: toInstant(2000) });
    expect(mergeAll(created, reopened, ticked)).toMatchObject({ status: 'open', doneAt: null });
  });

  test('a fast clock cannot lock a field', () => {
    const record = mergeAll(
      created,
      change(NOW * 99, { title: 'Fast' }),
      change(NOW, { title: 'Right' }),
    );
    expect(record).toMatchObject({ title: 'Right', updatedAt: toInstant(NOW) });
  });

  test('only an undo revives a deleted record', () => {
    const history = [created, change(2000, {}, 'delete'), change(3000, { title: 'Later' })];
    expect(mergeAll(...history).deleted).toBe(true);
    expect(mergeAll(...history, change(4000, { deleted: false })).deleted).toBe(false);
  });

  test('a partial change makes no record', () => {
    expect(merge(undefined, change(1000, { title: 'Essay' }), NOW)).toBeNull();
  });
});

describe('changeFor', () => {
  const edit = (fields, stamp) => ({ entity: 'submission', id: essay.id, fields, stamp });

  test('carries only what changed, with its companions', () => {
    expect(changeFor(edit({ title: essay.title, status: 'done' }), essay, NOW).payload).toEqual({
      status: 'done',
      doneAt: null,
      updatedAt: toInstant(NOW),
    });
    expect(changeFor(edit({ title: essay.title }), essay, NOW)).toBeNull();
  });

  test('a slow clock still stamps later than the record', () => {
    expect(changeFor(edit({ title: 'New' }), essay, 1000).payload.updatedAt).toBe(toInstant(5001));
  });

  test('a generated write leaves an edited record alone', () => {
    expect(changeFor(edit({ title: 'Generated' }, TIME_ZERO), essay, NOW)).toBeNull();
  });

  test('an undo restores what a change replaced', () => {
    const removal = changeFor(deletion('submission', essay.id), essay, NOW);
    const removed = overlay(essay, removal);
    const restored = overlay(removed, changeFor(undoOf(removal, essay), removed, NOW));
    expect(removed.deleted).toBe(true);
    expect(restored).toEqual({ ...essay, updatedAt: toInstant(NOW + 1) });
  });
});
