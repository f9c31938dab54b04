import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import {
  canvasCredentials,
  type CanvasCredentials,
  type CanvasIdentity,
} from '@foredue/core/api/school';
import type { CanvasLink } from '@foredue/core/records/canvasLink';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { disconnectCanvas, loadCanvasCredentials, syncCanvas } from '@/store/school/canvas';
import { selectCanvasLink } from '@/store/school/selectors';
import { visitSchool } from '@/store/school/visitSchool';
import { useConfirm } from '../feedback/useAsk';
import { useLeaveGuard } from '../forms/useLeaveGuard';
import { useLinkWork, type Outcome } from './useLinkWork';

type Action = 'test' | 'sync' | 'disconnect';

interface CanvasControls extends Record<Action, () => Promise<void>> {
  link: CanvasLink | undefined;
  /** This device has no token, so it asks for one. */
  needsToken: boolean;
  control: Control<CanvasCredentials>;
  running?: Action;
  outcome?: Outcome;
}

export function useCanvasLink(): CanvasControls {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const link = useAppSelector(selectCanvasLink);
  const { run, running, outcome } = useLinkWork<Action>();
  const [stored, setStored] = useState<CanvasCredentials | null>();
  const { control, handleSubmit, reset, formState } = useForm<CanvasCredentials>({
    resolver: yupResolver(canvasCredentials),
    values: { baseUrl: link?.baseUrl ?? '', token: '' },
  });

  useLeaveGuard(formState.isDirty && !stored && running !== 'sync');
  useEffect(() => {
    if (!running) dispatch(loadCanvasCredentials()).then(setStored, () => setStored(null));
  }, [dispatch, link, running]);

  const saved = stored && stored.baseUrl === link?.baseUrl ? stored : null;
  const withCredentials = (send: (credentials: CanvasCredentials) => Promise<void>) => () =>
    saved ? send(saved) : handleSubmit(send)();

  return {
    link,
    control,
    running,
    outcome,
    needsToken: !link || (stored !== undefined && !saved),
    test: withCredentials((credentials) =>
      run('test', async () => {
        const { name } = await dispatch(visitSchool<CanvasIdentity>('/canvas/test', credentials));
        return name ? `The token works. Canvas knows you as ${name}.` : 'The token works.';
      }),
    ),
    sync: withCredentials((credentials) =>
      run('sync', async () => {
        await dispatch(syncCanvas(credentials));
        reset({ ...credentials, token: '' });
      }),
    ),
    async disconnect() {
      const isSure = await confirm({
        title: 'Disconnect Canvas?',
        message: 'New work will stop arriving. What you already have stays.',
        action: 'Disconnect',
      });
      if (isSure) await run('disconnect', () => dispatch(disconnectCanvas()));
    },
  };
}
