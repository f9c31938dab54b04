import { useCanvasSchedule } from '@/hooks/background/useCanvasSchedule';
import { useClockTicks } from '@/hooks/background/useClockTicks';
import { useGeneratedUpkeep } from '@/hooks/background/useGeneratedUpkeep';
import { useOpenedNotices } from '@/hooks/background/useOpenedNotices';
import { useReminderUpkeep } from '@/hooks/background/useReminderUpkeep';
import { useSyncLoop } from '@/hooks/background/useSyncLoop';
import { useTimerUpkeep } from '@/hooks/background/useTimerUpkeep';
import { useZoneUpkeep } from '@/hooks/background/useZoneUpkeep';

/** What goes on behind every screen while someone's records are open. */
export function BackgroundWork(): null {
  useClockTicks();
  useZoneUpkeep();
  useSyncLoop();
  useCanvasSchedule();
  useTimerUpkeep();
  useGeneratedUpkeep();
  useReminderUpkeep();
  useOpenedNotices();
  return null;
}
