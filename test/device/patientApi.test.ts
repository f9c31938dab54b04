import { create } from 'axios';
import { afterAll, expect, test, vi } from 'vitest';
import { MINUTE, SECOND } from '@foredue/core/time/units';
import { createApi } from '@/services/api/api';
import { patientApi } from '@/services/sync/patientApi';

vi.useFakeTimers();
afterAll(() => void vi.useRealTimers());

/** An answer that comes in ten pieces, this far apart. */
async function fetchInPieces(gapMs) {
  const adapter = async ({ onDownloadProgress }) => {
    for (let piece = 0; piece < 10; piece++) {
      await new Promise((resolve) => setTimeout(resolve, gapMs));
      onDownloadProgress();
    }
    return { data: 'whole' };
  };
  const onSlow = vi.fn();
  const outcome = patientApi(createApi(create({ adapter })), onSlow)({}).catch(({ code }) => code);
  await vi.advanceTimersByTimeAsync(5 * MINUTE);
  expect(onSlow).toHaveBeenCalledOnce();
  return outcome;
}

test('a sync lasts as long as bytes keep coming, and ends when they stop', async () => {
  expect(await fetchInPieces(15 * SECOND)).toBe('whole');
  expect(await fetchInPieces(25 * SECOND)).toBe('unreachable');
});
