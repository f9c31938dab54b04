import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ChoiceProps } from './ChipChoice';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A rounded track with a violet pill on the chosen one of a few options. */
export function Pills<Value>({ name, options, value, onChange }: ChoiceProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={name} className="flex-row rounded-full bg-card p-1">
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            className={`min-h-11 flex-1 items-center justify-center rounded-full px-2 ${isChosen ? 'bg-action' : ''}`}
          >
            <Text variant="label" tone={isChosen ? 'white' : 'quiet'} className="text-center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
