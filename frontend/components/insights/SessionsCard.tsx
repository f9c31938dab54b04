import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { FocusEntry } from '@foredue/core/insights/focusedTime';
import { formatMinutes } from '@foredue/core/text/duration';
import { joinFacts } from '@foredue/core/text/facts';
import { useSubjectColors } from '@/hooks/records/useSubjectColors';
import { formatTime } from '@/services/device/dateFormats';
import { Bar, BarRow } from './BarRow';
import { InsightCard } from './InsightCard';

export function SessionsCard({ entries }: { entries: readonly FocusEntry[] }): ReactNode {
  const colorOf = useSubjectColors();
  const longest = Math.max(...entries.map(({ minutes }) => minutes));
  return (
    <InsightCard title="By session" summary="What you worked on, and when you began.">
      <View role="list" className="gap-4">
        {entries.map(({ id, title, subject, start, minutes }) => (
          <BarRow
            key={id}
            label={title ?? 'Free session'}
            value={joinFacts(formatTime(start), formatMinutes(minutes))}
          >
            <Bar share={minutes / longest} color={colorOf(subject)} />
          </BarRow>
        ))}
      </View>
    </InsightCard>
  );
}
