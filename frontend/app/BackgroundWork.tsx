import { useCanvasSchedule } from '@/hooks/background/useCanvasSchedule';
import { useClockTicks } from '@/hooks/background/useClockTicks';
import { useOpenedNotices } from '@/hooks/background/useOpenedNotices';
import { useReminderUpkeep } from '@/hooks/background/useReminderUpkeep';
import { useRepeatUpkeep } from '@/hooks/background/useRepeatUpkeep';
import { useSyncLoop } from '@/hooks/background/useSyncLoop';
import { useTimerUpkeep } from '@/hooks/background/useTimerUpkeep';

/** What goes on behind every screen while someone's records are open. */
export function BackgroundWork(): null {
  useClockTicks();
  useSyncLoop();
  useCanvasSchedule();
  useTimerUpkeep();
  useRepeatUpkeep();
  useReminderUpkeep();
  useOpenedNotices();
  return null;
}
