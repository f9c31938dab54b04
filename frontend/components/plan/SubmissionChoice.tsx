import { useState, type ReactNode } from 'react';
import { searchSubmissions } from '@foredue/core/submissions/search';
import { joinFacts } from '@foredue/core/text/facts';
import { useRecord } from '@/hooks/records/useRecord';
import { formatWhen } from '@/services/device/dateFormats';
import { selectToday } from '@/store/clock/slice';
import { useAppSelector } from '@/store/hooks';
import { selectOpenSubmissions } from '@/store/records/selectors';
import { Field } from '../forms/Field';
import { TextField } from '../forms/TextField';
import { LinkRow } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { Sheet } from '../ui/Sheet';

const MOST_LISTED = 12;
const NONE = 'No submission';

interface Props {
  value: string | null;
  onChange: (submissionId: string | null) => void;
}

function Options({ onChange }: Pick<Props, 'onChange'>): ReactNode {
  const open = useAppSelector(selectOpenSubmissions);
  const today = useAppSelector(selectToday);
  const [typed, setTyped] = useState('');
  const matches = searchSubmissions(open, { query: typed, subject: null });
  return (
    <>
      {open.length > MOST_LISTED && (
        <TextField label="Search" value={typed} onChangeText={setTyped} />
      )}
      <RowGroup>
        {matches.slice(0, MOST_LISTED).map(({ id, title, subject, dueAt }) => (
          <LinkRow
            key={id}
            label={title}
            detail={joinFacts(subject, dueAt && formatWhen(dueAt, today))}
            onPress={() => onChange(id)}
          />
        ))}
        <LinkRow label={NONE} onPress={() => onChange(null)} />
      </RowGroup>
    </>
  );
}

export function SubmissionChoice({ value, onChange }: Props): ReactNode {
  const chosen = useRecord('submission', value);
  const [isChoosing, setIsChoosing] = useState(false);
  const choose = (submissionId: string | null): void => {
    setIsChoosing(false);
    onChange(submissionId);
  };
  return (
    <Field label="Submission">
      <RowGroup>
        <LinkRow
          icon="document-text-outline"
          label={chosen?.title ?? NONE}
          onPress={() => setIsChoosing(true)}
        />
      </RowGroup>
      {isChoosing && (
        <Sheet title="Submission" onClose={() => setIsChoosing(false)}>
          <Options onChange={choose} />
        </Sheet>
      )}
    </Field>
  );
}
