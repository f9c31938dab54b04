import { yupResolver } from '@hookform/resolvers/yup';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import type { AnyObjectSchema } from 'yup';
import { useLeaveGuard } from './useLeaveGuard';

interface Options<Values> {
  schema: AnyObjectSchema;
  initial: Values;
  /** Fields that the student has not touched follow later changes of `initial`. */
  followsInitial?: boolean;
  /** Resolves to true once saved. Otherwise the form stays, with all that was typed. */
  onSave: (values: Values) => Promise<boolean>;
}

export interface EditForm<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  /** Sets fields from a control that is not bound to one, such as a chip. */
  change: (values: Partial<Values>) => void;
  submit: () => Promise<void>;

  /** Goes back without asking about unsaved changes, as after a deletion. */
  close: () => void;
}

/** A form that validates, saves and goes back, and that asks before its changes are lost. */
export function useEditForm<Values extends FieldValues>({
  schema,
  initial,
  followsInitial,
  onSave,
}: Options<Values>): EditForm<Values> {
  const form = useForm<Values>({
    resolver: yupResolver(schema) as Resolver<Values>,
    defaultValues: initial as DefaultValues<Values>,
    ...(followsInitial && { values: initial, resetOptions: { keepDirtyValues: true } }),
  });
  const { isDirty, isSubmitted } = form.formState;
  const close = useLeaveGuard(isDirty);

  return {
    form,
    change(values) {
      for (const [name, value] of Object.entries(values)) {
        form.setValue(name as Path<Values>, value as never, { shouldDirty: true });
      }
      if (isSubmitted) void form.trigger();
    },
    submit: form.handleSubmit(async (values) => {
      if (await onSave(values)) close();
    }),
    close,
  };
}
