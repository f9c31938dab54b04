import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { Submission } from '@foredue/core/records/submission';
import { useDeleteSubmission } from '@/hooks/submissions/useDeleteSubmission';
import { useAppDispatch } from '@/store/hooks';
import { toggleDone } from '@/store/submissions/thunks';
import { TimerBar } from '../timer/TimerBar';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { Steps } from './Steps';
import { SubmissionFacts } from './SubmissionFacts';
import { SubmissionWork } from './SubmissionWork';

export function SubmissionDetail({ submission }: { submission: Submission }): ReactNode {
  const { id, notes, status } = submission;
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const remove = useDeleteSubmission();
  const toggle = (): unknown => dispatch(toggleDone(submission));

  return (
    <Screen
      title="Submission"
      actions={
        <>
          <IconButton
            icon="create-outline"
            name="Edit"
            onPress={() => navigation.navigate('EditSubmission', { id })}
          />
          <IconButton
            icon="trash-outline"
            name="Delete submission"
            onPress={() => remove(submission)}
          />
        </>
      }
      footer={
        status === 'open' ? (
          <Button icon="checkmark" label="Mark done" onPress={toggle} />
        ) : (
          <Button kind="secondary" icon="arrow-undo-outline" label="Mark undone" onPress={toggle} />
        )
      }
    >
      <TimerBar />
      <SubmissionFacts submission={submission} />
      {!!notes && (
        <Section title="Notes">
          <Card>
            <Text selectable>{notes}</Text>
          </Card>
        </Section>
      )}
      {status === 'open' && <SubmissionWork submission={submission} />}
      <Steps submission={submission} />
    </Screen>
  );
}
