import { plural } from '@foredue/core/text/plural';
import { signOut } from '@/store/account/leave';
import { useAppDispatch } from '@/store/hooks';
import { useConfirm } from '../feedback/useAsk';

export function useSignOut(): () => Promise<boolean> {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  return () =>
    dispatch(
      signOut((unsent) =>
        confirm({
          title: 'Sign out and lose changes?',
          message: `Changes to ${plural(unsent, 'item')} haven’t synced yet. Signing out removes them from this device.`,
          action: 'Sign out anyway',
          cancel: 'Stay signed in',
        }),
      ),
    );
}
