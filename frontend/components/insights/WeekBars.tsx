import type { ReactNode } from 'react';
import { BarChart } from 'react-native-chart-kit/v2';
import { Rect } from 'react-native-svg';
import type { FocusedTime } from '@foredue/core/insights/focusedTime';
import { useSubjectColors } from '@/hooks/records/useSubjectColors';
import { formatWeekday } from '@/services/device/dateFormats';
import { chartTheme } from '@/theme/chartTheme';
import { useTheme } from '@/theme/useTheme';
import { ChartFrame } from './ChartFrame';
import { describeDay, formatWeekdayInitial } from './wording';

const SEGMENT_GAP = 2;
const WIDTH_FOR_DAY_NAMES = 320;

/** The axis steps in round numbers of its unit, and "150 min" is not a round time. */
function axisFor(mostMinutes: number): { unit: string; minutesEach: number; top: number } {
  return mostMinutes > 60
    ? { unit: 'h', minutesEach: 60, top: Math.ceil(mostMinutes / 30) / 2 }
    : { unit: 'min', minutesEach: 1, top: 60 };
}

export function WeekBars({ focus: { days, subjects } }: { focus: FocusedTime }): ReactNode {
  const { colors } = useTheme();
  const colorOf = useSubjectColors();
  const axis = axisFor(Math.max(...days.map(({ minutes }) => minutes)));

  const series = subjects.map(({ subject }, at) => ({ yKey: String(at), color: colorOf(subject) }));
  const rows = days.map(({ date }, day): Record<string, string | number> => ({
    date,
    ...Object.fromEntries(
      subjects.map((subject, at) => [at, (subject.days[day]?.minutes ?? 0) / axis.minutesEach]),
    ),
  }));

  return (
    <ChartFrame description={days.map(describeDay).join('. ')} className="-mx-3 h-52">
      {(width, height) => (
        <BarChart
          mode="stacked"
          data={rows}
          xKey="date"
          series={series}
          width={width}
          height={height}
          theme={chartTheme(colors)}
          legend={false}
          yDomain={[0, axis.top]}
          yTickCount={3}
          barWidthRatio={0.62}
          labelStrategy="show"
          formatXLabel={(date, day) =>
            width < WIDTH_FOR_DAY_NAMES
              ? formatWeekdayInitial(String(date))
              : formatWeekday(day + 1, 'short')
          }
          formatYLabel={(value) => (value === 0 ? '0' : `${value} ${axis.unit}`)}
          renderBar={({ bar, fill, radius }) =>
            bar.value > 0 && (
              <Rect
                x={bar.x}
                y={bar.y}
                width={bar.width}
                height={Math.max(1, bar.height - SEGMENT_GAP)}
                rx={radius}
                fill={fill}
              />
            )
          }
        />
      )}
    </ChartFrame>
  );
}
