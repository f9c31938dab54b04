import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { TOKEN_INVALID, type CanvasCredentials } from '@foredue/core/api/school';
import type { CanvasLink } from '@foredue/core/records/canvasLink';
import { FormText } from '@/components/forms/FormText';
import { Hint } from '@/components/ui/Hint';
import { Text } from '@/components/ui/Text';
import { PASTED_TEXT } from './pastedText';

interface Props {
  link: CanvasLink | undefined;
  control: Control<CanvasCredentials>;
  onSubmit: () => void;
}

export function CanvasFields({ link, control, onSubmit }: Props): ReactNode {
  return (
    <>
      {link && (
        <Text variant="small">
          {link.lastError === TOKEN_INVALID
            ? 'It may have expired or been revoked. Paste a new one to carry on.'
            : 'The token isn’t on this device. Paste one to sync from here.'}
        </Text>
      )}
      <FormText
        {...PASTED_TEXT}
        control={control}
        name="baseUrl"
        label="Canvas address"
        placeholder="school.instructure.com"
        inputMode="url"
      />
      <FormText
        {...PASTED_TEXT}
        control={control}
        name="token"
        label="Access token"
        secureTextEntry
        onSubmitEditing={onSubmit}
      />
      <Hint>
        In Canvas, open Account, Settings, New Access Token. It is stored only on this device.
      </Hint>
    </>
  );
}
