import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useRecord } from '@/hooks/records/useRecord';
import { Button } from '../ui/Button';
import { LinkRow, type RowProps } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';

export interface SubmissionLink extends Pick<RowProps, 'icon' | 'detail' | 'tone'> {
  submissionId: string;
}

const SHOWN_AT_FIRST = 3;
const SHOWN_AT_A_TIME = 20;

function Link({ submissionId: id, ...row }: SubmissionLink): ReactNode {
  const navigation = useNavigation();
  const submission = useRecord('submission', id);
  if (!submission) return null;
  return (
    <LinkRow
      {...row}
      label={submission.title}
      onPress={() => navigation.navigate('Submission', { id })}
    />
  );
}

/** A short list of submissions that does not push the sessions off the screen. */
export function SubmissionLinks({ links }: { links: readonly SubmissionLink[] }): ReactNode {
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  if (links.length === 0) return null;
  return (
    <RowGroup>
      {links.slice(0, shown).map((link) => (
        <Link key={link.submissionId} {...link} />
      ))}
      {links.length > shown && (
        <Button
          compact
          kind="plain"
          label={`${links.length - shown} more`}
          onPress={() => setShown(shown + SHOWN_AT_A_TIME)}
        />
      )}
    </RowGroup>
  );
}
