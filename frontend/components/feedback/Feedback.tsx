import type { ReactNode } from 'react';
import { useAppSelector } from '@/store/hooks';
import { deferred } from '../navigation/deferred';
import { ConfirmationBar } from './ConfirmationBar';

const ErrorToast = deferred(() => import('./ErrorToast'));

/** The confirmations and errors that float over every screen. */
export function Feedback(): ReactNode {
  const hasError = useAppSelector((state) => state.feedback.error !== null);
  return (
    <>
      <ConfirmationBar />
      {hasError && <ErrorToast />}
    </>
  );
}
