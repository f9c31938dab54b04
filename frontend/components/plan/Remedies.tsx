import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { Remedy } from '@foredue/core/planner/remedies';
import { selectToday } from '@/store/clock/slice';
import { useAppSelector } from '@/store/hooks';
import { selectRemedies } from '@/store/plan/selectors';
import { LinkRow } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { remedyText } from './outlookText';

export function Remedies({ submissionId }: { submissionId: string }): ReactNode {
  const navigation = useNavigation();
  const remedies = useAppSelector((state) => selectRemedies(state, submissionId));
  const today = useAppSelector(selectToday);

  const openPreferences = (): void => navigation.navigate('StudyPreferences');
  const openSubmission = (): void => navigation.navigate('EditSubmission', { id: submissionId });
  const open: Record<Remedy['kind'], () => void> = {
    replan: () => navigation.navigate('PlanPreview'),
    raiseMaximum: openPreferences,
    studyLater: openPreferences,
    extension: openSubmission,
    trim: openSubmission,
  };

  return (
    <Section title="What would help">
      <RowGroup>
        {remedies.map((remedy) => (
          <LinkRow
            key={remedy.kind}
            label={remedyText(remedy, today)}
            onPress={open[remedy.kind]}
          />
        ))}
        {remedies.length === 0 && (
          <LinkRow
            label="Add more study time"
            detail="None is free before this is due."
            onPress={openPreferences}
          />
        )}
      </RowGroup>
    </Section>
  );
}
