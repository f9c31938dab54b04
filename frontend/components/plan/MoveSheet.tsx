import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useForm, type Resolver } from 'react-hook-form';
import {
  sessionFrom,
  sessionSchema,
  sessionValuesOf,
  type SessionValues,
} from '@foredue/core/planner/sessionForm';
import type { SessionMove } from '@/hooks/plan/usePlanPreview';
import { deviceClock, deviceZone } from '@/services/device/clock';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { StartFields } from './StartFields';

const resolver = yupResolver(sessionSchema(deviceClock)) as Resolver<SessionValues>;

export function MoveSheet({ session, otherSessions, onMove, onClose }: SessionMove): ReactNode {
  const { control, handleSubmit } = useForm({
    resolver,
    defaultValues: sessionValuesOf(session, deviceZone),
  });
  return (
    <Sheet title="Move session" onClose={onClose}>
      <StartFields control={control} otherSessions={otherSessions} />
      <Button
        label="Move"
        onPress={handleSubmit((values) => onMove(sessionFrom(values, deviceZone)))}
      />
    </Sheet>
  );
}
