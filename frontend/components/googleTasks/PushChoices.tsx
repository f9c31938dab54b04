import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { GoogleTasksChoices } from '@foredue/core/api/googleTasks';
import type { GoogleTasksLink } from '@foredue/core/records/googleTasksLink';
import { LinkRow } from '@/components/ui/Row';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { Task } from '@/hooks/feedback/useTask';
import { TaskListSheet } from './TaskListSheet';

interface Props {
  link: GoogleTasksLink;
  choose: Task<[GoogleTasksChoices]>;
}

export function PushChoices({ link, choose }: Props): ReactNode {
  const [isPicking, setIsPicking] = useState(false);
  return (
    <View className="-mx-4">
      <LinkRow
        label="Task list"
        detail={link.taskListTitle ?? 'Choose a list'}
        onPress={() => setIsPicking(true)}
      />
      <SwitchRow
        label="Push submissions"
        detail={
          link.pushEnabled ? 'Open work is kept up to date' : 'Switch on to send your open work'
        }
        value={link.pushEnabled}
        onChange={(pushEnabled) => choose.run({ pushEnabled })}
      />
      {isPicking && (
        <TaskListSheet
          chosenId={link.taskListId}
          onChoose={(taskListId) => choose.run({ taskListId })}
          onClose={() => setIsPicking(false)}
        />
      )}
    </View>
  );
}
