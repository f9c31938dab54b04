import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Submission } from '@foredue/core/records/submission';
import { StartByCard } from '../plan/StartByCard';
import { SubmissionSessions } from '../plan/SubmissionSessions';
import { Button } from '../ui/Button';

/** When to start an open submission, what is planned for it, and the ways to work on it. */
export function SubmissionWork({ submission }: { submission: Submission }): ReactNode {
  const navigation = useNavigation();
  const params = { submissionId: submission.id };
  return (
    <>
      <StartByCard submission={submission} />
      <SubmissionSessions submission={submission} />
      <View className="flex-row flex-wrap gap-3">
        <Button
          kind="secondary"
          icon="calendar-outline"
          label="Plan session"
          className="grow"
          onPress={() => navigation.navigate('PlanSession', params)}
        />
        <Button
          kind="secondary"
          icon="play-outline"
          label="Focus now"
          className="grow"
          onPress={() => navigation.navigate('FreeSession', params)}
        />
      </View>
    </>
  );
}
