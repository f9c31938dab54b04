import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { SECOND } from '@foredue/core/time/units';
import { confirmationDismissed } from '@/store/feedback/slice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { deferred } from '../navigation/deferred';

const ErrorToast = deferred(() => import('./ErrorToast'));
const CONFIRMATION_MS = 7 * SECOND;

/** Shows errors, and announces and times out confirmations, whichever screen is on top. */
export function Feedback(): ReactNode {
  const dispatch = useAppDispatch();
  const { confirmation, error } = useAppSelector((state) => state.feedback);

  useEffect(() => {
    if (!confirmation) return undefined;
    AccessibilityInfo.announceForAccessibility(confirmation.message);
    const timer = setTimeout(() => dispatch(confirmationDismissed()), CONFIRMATION_MS);
    return () => clearTimeout(timer);
  }, [confirmation, dispatch]);

  return error && <ErrorToast error={error} />;
}
