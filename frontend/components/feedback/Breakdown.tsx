import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { ExplainedError } from '@/services/explainedError';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ScreenFrame } from '../ui/ScreenFrame';

export function Breakdown({ error, resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <ScreenFrame footer={<Button label="Back to Home" onPress={resetErrorBoundary} />}>
      <EmptyState
        level={1}
        icon="bandage-outline"
        title="Something went wrong"
        detail={
          error instanceof ExplainedError
            ? error.message
            : 'Everything you saved is still on this device.'
        }
      />
    </ScreenFrame>
  );
}
