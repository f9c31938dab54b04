import type { ReactNode } from 'react';
import { plural } from '@foredue/core/text/plural';
import { OverdueChoices } from '@/components/submissions/OverdueChoices';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useMoveOverdue } from '@/hooks/submissions/useMoveOverdue';

export default function MoveOverdueScreen(): ReactNode {
  const choices = useMoveOverdue();
  const { count, move } = choices;
  return (
    <Screen
      title="Move overdue work"
      scrolls={false}
      footer={
        <Button
          label={`Move ${plural(count, 'submission')}`}
          disabled={count === 0}
          onPress={move}
        />
      }
    >
      <OverdueChoices {...choices} />
    </Screen>
  );
}
