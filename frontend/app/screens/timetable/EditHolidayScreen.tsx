import type { ReactNode } from 'react';
import type { ScreenProps } from '@/app/navigation/routes';
import { FieldPair } from '@/components/forms/FieldPair';
import { FormPicker } from '@/components/forms/FormPicker';
import { FormScreen } from '@/components/forms/FormScreen';
import { FormText } from '@/components/forms/FormText';
import { IconButton } from '@/components/ui/IconButton';
import { useHolidayForm } from '@/hooks/timetable/useHolidayForm';

export default function EditHolidayScreen({ route }: ScreenProps<'EditHoliday'>): ReactNode {
  const { remove, ...editor } = useHolidayForm(route.params?.id);
  const { control } = editor.form;
  return (
    <FormScreen
      title={remove ? 'Edit holiday' : 'New holiday'}
      editor={editor}
      actions={remove && <IconButton icon="trash-outline" name="Delete holiday" onPress={remove} />}
    >
      <FormText
        control={control}
        name="name"
        label="Name"
        placeholder="Half term"
        autoFocus={!remove}
      />
      <FieldPair>
        <FormPicker control={control} name="startsOn" mode="date" label="First day" />
        <FormPicker control={control} name="endsOn" mode="date" label="Last day" />
      </FieldPair>
    </FormScreen>
  );
}
