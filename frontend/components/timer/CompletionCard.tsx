import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import type { FocusSession } from '@foredue/core/records/focusSession';
import type { Submission } from '@foredue/core/records/submission';
import { plural } from '@foredue/core/text/plural';
import type { AfterSession } from '@/hooks/timer/useAfterSession';
import { feelSuccess } from '@/services/device/haptics';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface Props extends AfterSession {
  session: FocusSession;
  submission: Submission | undefined;
}

export function CompletionCard({ session, submission, ...after }: Props): ReactNode {
  const isComplete = session.state === 'completed';
  const isOpen = submission?.status === 'open';
  useEffect(() => {
    if (isComplete) feelSuccess();
  }, [isComplete]);

  return (
    <Card className="w-full max-w-sm self-center">
      <View className="items-center gap-1 py-3">
        <Icon
          name={isComplete ? 'checkmark-circle' : 'stop-circle-outline'}
          size={56}
          tone="accent"
        />
        <Text level={1} variant="label" tone="quiet">
          {isComplete ? 'Session complete' : 'Session stopped'}
        </Text>
        <Text variant="figure" className="text-center">
          {plural(session.actualMinutes, 'focused minute')}
        </Text>
        <Text tone="quiet" className="max-w-full text-center">
          {submission?.title}
        </Text>
      </View>
      {isOpen && (
        <>
          <Text variant="strong" className="text-center">
            Mark submission done?
          </Text>
          <Button label="Mark done" onPress={() => after.markDone(submission)} />
        </>
      )}
      <View className="flex-row flex-wrap gap-2">
        {after.breakMinutes > 0 && (
          <Button
            compact
            kind="secondary"
            label="Take a break"
            className="grow"
            onPress={after.takeBreak}
          />
        )}
        <Button
          compact
          kind="secondary"
          label="Another round"
          className="grow"
          disabled={after.anotherRound.isBusy}
          onPress={after.anotherRound.run}
        />
      </View>
      <Button
        kind={isOpen ? 'plain' : 'primary'}
        label={isOpen ? 'Not yet' : 'Finish'}
        onPress={after.finish}
      />
    </Card>
  );
}
