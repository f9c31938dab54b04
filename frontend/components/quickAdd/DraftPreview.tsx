import type { ReactNode } from 'react';
import { View } from 'react-native';
import { parseQuickAdd, type Detail } from '@foredue/core/quickAdd/parseQuickAdd';
import { formatMinutes } from '@foredue/core/text/duration';
import { todayOf } from '@foredue/core/time/zone';
import type { Draft } from '@/hooks/quickAdd/useQuickAdd';
import { useSubjectColors } from '@/hooks/records/useSubjectColors';
import { formatWhen } from '@/services/device/dateFormats';
import { useAppSelector } from '@/store/hooks';
import { selectQuickAddContext } from '@/store/quickAdd/selectors';
import { Chip } from '../ui/Chip';
import { Hint } from '../ui/Hint';

export { parseQuickAdd };

const NAMES: Record<Detail, string> = {
  subject: 'subject',
  dueAt: 'due date',
  estimateMinutes: 'estimate',
};

interface Props {
  draft: Draft;
  onDismiss: (detail: Detail) => void;
}

/** What Quick add has understood so far. */
export default function DraftPreview({ draft, onDismiss }: Props): ReactNode {
  const context = useAppSelector(selectQuickAddContext);
  const colorOf = useSubjectColors();
  const { fields, problem, hint } = parseQuickAdd(draft.text, context, draft.dismissed);
  const { subject, dueAt, estimateMinutes } = fields;

  const chip = (detail: Detail, label: string, color?: string): ReactNode => (
    <Chip
      label={label}
      color={color}
      trailingIcon="close"
      name={`Remove ${NAMES[detail]} ${label}`}
      onPress={() => onDismiss(detail)}
    />
  );

  return (
    <>
      {(subject ?? dueAt ?? estimateMinutes) !== null && (
        <View className="flex-row flex-wrap gap-2">
          {subject !== null && chip('subject', subject, colorOf(subject))}
          {dueAt !== null && chip('dueAt', formatWhen(dueAt, todayOf(context.clock)))}
          {estimateMinutes !== null && chip('estimateMinutes', formatMinutes(estimateMinutes))}
        </View>
      )}
      <Hint>{hint}</Hint>
      <Hint tone="danger">{draft.wasRefused && problem}</Hint>
    </>
  );
}
