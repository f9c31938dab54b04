import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { TaskList } from '@foredue/core/api/googleTasks';
import { Fetching } from '@/components/feedback/Fetching';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFetched } from '@/hooks/api/useFetched';

interface Props {
  chosenId: string | null;
  onChoose: (id: string) => void;
  onClose: () => void;
}

export function TaskListSheet({ chosenId, onChoose, onClose }: Props): ReactNode {
  const fetched = useFetched<{ lists: TaskList[] }>('/google-tasks/lists');
  return (
    <Sheet title="Task list" onClose={onClose}>
      <Text variant="small" tone="quiet">
        Open tasks that Foredue has sent move to the list that you choose.
      </Text>
      {fetched.answer ? (
        <View role="radiogroup" aria-label="Your lists" className="-mx-4">
          {fetched.answer.lists.map(({ id, title }) => (
            <Touchable
              key={id}
              role="radio"
              aria-checked={id === chosenId}
              onPress={() => {
                if (id !== chosenId) onChoose(id);
                onClose();
              }}
            >
              <Row icon={id === chosenId ? 'radio-button-on' : 'radio-button-off'} label={title} />
            </Touchable>
          ))}
        </View>
      ) : (
        <Fetching {...fetched} />
      )}
    </Sheet>
  );
}
