import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { EditForm } from '@/hooks/forms/useEditForm';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';

interface Props<Values extends FieldValues> {
  title: string;
  editor: EditForm<Values>;
  actions?: ReactNode;
  children: ReactNode;
}

export function FormScreen<Values extends FieldValues>({
  editor,
  ...screen
}: Props<Values>): ReactNode {
  // The field at fault may be scrolled out of sight.
  const hasErrors = Object.keys(editor.form.formState.errors).length > 0;
  return (
    <Screen
      {...screen}
      footer={
        <>
          {hasErrors && (
            <Text variant="small" tone="danger" className="text-center">
              Not saved yet. Check what is marked above.
            </Text>
          )}
          <Button label="Save" disabled={editor.isSaving} onPress={editor.submit} />
        </>
      }
    />
  );
}
