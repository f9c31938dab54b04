import type { CanvasLink } from '../records/canvasLink';
import { DAY, HOUR } from '../time/units';

export const SCHOOL_SYNC_INTERVAL = 6 * HOUR;

// Only the device with the token can sync, and it may be lost or left switched off.
const SILENCE_LIMIT = 3 * DAY;

function timeSinceSync({ lastSyncAt }: CanvasLink, now: number): number {
  return lastSyncAt === null ? Infinity : now - Date.parse(lastSyncAt);
}

export function isWorking(link: CanvasLink, now: number): boolean {
  return !link.deleted && link.lastError === null && timeSinceSync(link, now) < SILENCE_LIMIT;
}

export function isSyncDue(link: CanvasLink, now: number): boolean {
  return link.lastError !== null || timeSinceSync(link, now) >= SCHOOL_SYNC_INTERVAL;
}
