import type { ReactNode } from 'react';
import { View } from 'react-native';
import { inkOn, NAMED_SUBJECT_COLORS } from '@/theme/subjectColors';
import { Field } from '../forms/Field';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

export function ColorSwatches({
  value,
  onChange,
}: {
  value: string;
  onChange: (color: string) => void;
}): ReactNode {
  return (
    <Field label="Colour">
      <View role="radiogroup" aria-label="Colour" className="flex-row flex-wrap gap-3.5">
        {Object.entries(NAMED_SUBJECT_COLORS).map(([name, color]) => (
          <Touchable
            key={name}
            role="radio"
            aria-label={name}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            className="h-11 w-11 items-center justify-center rounded-full"
            style={{ backgroundColor: color }}
          >
            {color === value && <Icon name="checkmark" color={inkOn(color)} />}
          </Touchable>
        ))}
      </View>
    </Field>
  );
}
