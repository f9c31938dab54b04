import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Submission } from '@foredue/core/records/submission';
import { deletion } from '@foredue/core/sync/edit';
import { useSave } from '@/hooks/records/useSave';
import { useNewStep } from '@/hooks/submissions/useNewStep';
import { useAppSelector } from '@/store/hooks';
import { selectStepsOf } from '@/store/submissions/selectors';
import { FormText } from '../forms/FormText';
import { Checkbox } from '../ui/Checkbox';
import { IconButton } from '../ui/IconButton';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

export function Steps({ submission }: { submission: Submission }): ReactNode {
  const save = useSave();
  const steps = useAppSelector((state) => selectStepsOf(state, submission.id));
  const { control, add } = useNewStep(submission.id);

  return (
    <Section title="Steps">
      {steps.length > 0 && (
        <RowGroup>
          {steps.map(({ id, title, done }) => (
            <View key={id} className="flex-row items-center pr-1">
              <Checkbox
                name={title}
                checked={done}
                onPress={() => save([{ entity: 'step', id, fields: { done: !done } }])}
                className="flex-1 py-3 pl-4 web:-outline-offset-4"
              >
                <Text
                  tone={done ? 'quiet' : 'ink'}
                  className={`flex-1 ${done ? 'line-through' : ''}`}
                >
                  {title}
                </Text>
              </Checkbox>
              <IconButton
                kind="plain"
                icon="close"
                name={`Remove ${title}`}
                onPress={() => save([deletion('step', id)], `Removed: ${title}`)}
              />
            </View>
          ))}
        </RowGroup>
      )}
      <View className="flex-row gap-2">
        <View className="flex-1">
          <FormText
            control={control}
            name="title"
            label="New step"
            hideLabel
            placeholder="Add a step"
            blurOnSubmit={false}
            onSubmitEditing={add}
          />
        </View>
        <View className="pt-1">
          <IconButton kind="secondary" icon="add" name="Add step" onPress={add} />
        </View>
      </View>
    </Section>
  );
}
