import { useRef, useState, type ReactNode } from 'react';
import { Platform, View, type TextInput } from 'react-native';
import { useQuickAdd } from '@/hooks/quickAdd/useQuickAdd';
import { TextField } from '../forms/TextField';
import { deferred } from '../navigation/deferred';
import { IconButton } from '../ui/IconButton';
import type * as PreviewModule from './DraftPreview';

// One import for the preview and its parser: code that two imports share joins the first bundle.
const loadPreview = (): Promise<typeof PreviewModule> => import('./DraftPreview');
const DraftPreview = deferred(loadPreview);

/** `children` is the button beside the field while nothing is typed. */
export function QuickAdd({ children }: { children: ReactNode }): ReactNode {
  const { draft, setText, dismiss, submit } = useQuickAdd(loadPreview);
  const [hasHadFocus, setHasHadFocus] = useState(false);
  const input = useRef<TextInput>(null);
  const isBlank = draft.text === '';

  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <TextField
            ref={input}
            label="Quick add"
            hideLabel
            placeholder="Quick add: essay fri 5pm"
            value={draft.text}
            onChangeText={setText}
            onFocus={() => setHasHadFocus(true)}
            onSubmitEditing={submit}
            enterKeyHint="done"
            // Enter keeps the keyboard up for the next line; on an empty line it puts it away.
            blurOnSubmit={isBlank && Platform.OS !== 'web'}
            autoComplete="off"
          />
        </View>
        {isBlank ? (
          children
        ) : (
          <IconButton kind="primary" icon="arrow-up" name="Add this" onPress={submit} />
        )}
      </View>
      {/* Mounted on focus, so that the parser is warm by the first keystroke. */}
      {(hasHadFocus || !isBlank) && (
        <DraftPreview
          draft={draft}
          onDismiss={(detail) => {
            dismiss(detail);
            input.current?.focus();
          }}
        />
      )}
    </View>
  );
}
