import type { ReactNode } from 'react';
import { hostOf } from '@foredue/core/imports/schoolAddress';
import { LinkStatusLine } from '@/components/integrations/LinkStatusLine';
import { Button } from '@/components/ui/Button';
import { CardActions, IconCard } from '@/components/ui/IconCard';
import { useCanvasLink } from '@/hooks/school/useCanvasLink';
import { CanvasFields } from './CanvasFields';
import { OutcomeHint } from './OutcomeHint';

export function CanvasCard(): ReactNode {
  const canvas = useCanvasLink();
  const { link, running } = canvas;
  const buttonFor = (action: NonNullable<typeof running>) =>
    ({
      compact: true,
      busy: running === action,
      disabled: running !== undefined,
      onPress: canvas[action],
    }) as const;

  return (
    <IconCard
      icon="school-outline"
      title="Canvas"
      detail={link ? hostOf(link.baseUrl) : 'Assigned work arrives by itself'}
    >
      <LinkStatusLine status={link} busy={running === 'sync' && 'Reading your courses…'} />
      {canvas.needsToken && (
        <CanvasFields link={link} control={canvas.control} onSubmit={canvas.sync} />
      )}
      <OutcomeHint outcome={canvas.outcome} status={link} />
      <CardActions>
        <Button label="Sync now" {...buttonFor('sync')} />
        <Button label="Test" kind="secondary" {...buttonFor('test')} />
        {link && <Button label="Disconnect" kind="danger" {...buttonFor('disconnect')} />}
      </CardActions>
    </IconCard>
  );
}
