import type { ReactNode } from 'react';
import type { ScreenProps } from '@/app/navigation/routes';
import { FormScreen } from '@/components/forms/FormScreen';
import { ClassPlaceFields } from '@/components/timetable/ClassPlaceFields';
import { ClassSubjectFields } from '@/components/timetable/ClassSubjectFields';
import { IconButton } from '@/components/ui/IconButton';
import { useClassForm } from '@/hooks/timetable/useClassForm';

export default function EditClassScreen({ route }: ScreenProps<'EditClass'>): ReactNode {
  const { remove, ...editor } = useClassForm(route.params);
  return (
    <FormScreen
      title={remove ? 'Edit class' : 'New class'}
      editor={editor}
      actions={remove && <IconButton icon="trash-outline" name="Delete class" onPress={remove} />}
    >
      <ClassSubjectFields {...editor} />
      <ClassPlaceFields {...editor} />
    </FormScreen>
  );
}
