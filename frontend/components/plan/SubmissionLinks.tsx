import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useFirstFew } from '@/hooks/plan/useFirstFew';
import { useRecord } from '@/hooks/records/useRecord';
import { Button } from '../ui/Button';
import { LinkRow, type RowProps } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';

export interface SubmissionLink extends Pick<RowProps, 'icon' | 'detail' | 'tone'> {
  submissionId: string;
}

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
  const { shown, hiddenCount, showMore } = useFirstFew(links, 3);
  if (links.length === 0) return null;
  return (
    <RowGroup>
      {shown.map((link) => (
        <Link key={link.submissionId} {...link} />
      ))}
      {hiddenCount > 0 && (
        <Button compact kind="plain" label={`${hiddenCount} more`} onPress={showMore} />
      )}
    </RowGroup>
  );
}
