import type { ReactNode, Ref } from 'react';
import {
  View,
  type TextInput as NativeInput,
  type TextInputProps,
  type TextStyle,
} from 'react-native';
import { TextInput } from 'react-native-paper';
import { browserTextScale } from '@/theme/browserTextScale';
import { RADIUS } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { Field, type FieldProps } from './Field';

export interface TextFieldProps
  extends
    FieldProps,
    Omit<TextInputProps, 'selectionColor' | 'cursorColor' | 'style' | 'children'> {
  ref?: Ref<NativeInput>;
}

const MIN_HEIGHT = 52;
// Paper's padding leaves a content height of `fontSize`, and a line of Poppins is 1.5 times that.
const SINGLE_LINE_STYLE: TextStyle = {
  height: 'auto',
  minHeight: MIN_HEIGHT,
  paddingTop: 0,
  paddingBottom: 0,
};
const MULTILINE_STYLE: TextStyle = { minHeight: 2 * MIN_HEIGHT, paddingTop: 14, paddingBottom: 14 };

export function TextField({ label, error, hideLabel, ...input }: TextFieldProps): ReactNode {
  const { colors, mode } = useTheme();
  return (
    <Field label={label} error={error} hideLabel={hideLabel}>
      <View className={input.readOnly ? 'opacity-70' : ''}>
        <TextInput
          {...input}
          mode="outlined"
          aria-label={label}
          aria-invalid={error !== undefined}
          error={error !== undefined}
          keyboardAppearance={mode}
          placeholderTextColor={colors.quiet}
          outlineStyle={{ borderRadius: RADIUS.field, backgroundColor: colors.card }}
          style={{
            fontSize: 16 * browserTextScale,
            height: input.multiline ? undefined : MIN_HEIGHT,
          }}
          contentStyle={input.multiline ? MULTILINE_STYLE : SINGLE_LINE_STYLE}
        />
      </View>
    </Field>
  );
}
