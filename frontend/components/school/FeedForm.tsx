import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { feedRequest } from '@foredue/core/api/school';
import { FormText } from '@/components/forms/FormText';
import { Button } from '@/components/ui/Button';
import { Hint } from '@/components/ui/Hint';
import { CardActions } from '@/components/ui/IconCard';
import { useLinkWork } from '@/hooks/school/useLinkWork';
import { useAppDispatch } from '@/store/hooks';
import { visitSchool } from '@/store/school/visitSchool';
import { OutcomeHint } from './OutcomeHint';
import { PASTED_TEXT } from './pastedText';

export function FeedForm({ onClose }: { onClose: () => void }): ReactNode {
  const dispatch = useAppDispatch();
  const { run, running, outcome } = useLinkWork<'add'>();
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(feedRequest),
    defaultValues: { url: '' },
  });
  const add = handleSubmit((feed) =>
    run('add', () => dispatch(visitSchool('/feeds', feed)).then(onClose)),
  );

  return (
    <>
      <FormText
        {...PASTED_TEXT}
        control={control}
        name="url"
        label="Calendar address"
        placeholder="https:// or webcal://"
        inputMode="url"
        autoFocus
        onSubmitEditing={() => add()}
      />
      <OutcomeHint outcome={outcome} />
      <Hint>
        Open your school’s calendar and look for Calendar Feed, Export, Subscribe or Share. In
        Moodle, choose “Recent and next 60 days”.
      </Hint>
      <CardActions>
        <Button compact label="Add calendar" busy={running === 'add'} onPress={add} />
        <Button
          compact
          kind="plain"
          label="Cancel"
          disabled={running === 'add'}
          onPress={onClose}
        />
      </CardActions>
    </>
  );
}
