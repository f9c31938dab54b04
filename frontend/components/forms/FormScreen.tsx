import type { ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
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

function SaveButton<Values extends FieldValues>({
  form: { control },
  submit,
}: EditForm<Values>): ReactNode {
  const { errors, isSubmitting } = useFormState({ control });
  return (
    <>
      {/* The field at fault may be scrolled out of sight. */}
      {Object.keys(errors).length > 0 && (
        <Text variant="small" tone="danger" className="text-center">
          Not saved yet. Check what is marked above.
        </Text>
      )}
      <Button label="Save" disabled={isSubmitting} onPress={submit} />
    </>
  );
}

export function FormScreen<Values extends FieldValues>({
  editor,
  ...screen
}: Props<Values>): ReactNode {
  return <Screen {...screen} footer={<SaveButton {...editor} />} />;
}
