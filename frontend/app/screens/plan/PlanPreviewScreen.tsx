import type { ReactNode } from 'react';
import type { ScreenProps } from '@/app/navigation/routes';
import { ProposedSessions } from '@/components/plan/ProposedSessions';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { usePlanPreview } from '@/hooks/plan/usePlanPreview';

export default function PlanPreviewScreen({ navigation }: ScreenProps<'PlanPreview'>): ReactNode {
  const preview = usePlanPreview();
  const { added, removed } = preview.plan;
  return (
    <Screen
      title="Your week"
      actions={
        <IconButton
          icon="options-outline"
          name="Study preferences"
          onPress={() => navigation.navigate('StudyPreferences')}
        />
      }
      footer={
        added.length + removed.length > 0 && (
          <Button label="Accept plan" busy={preview.isAccepting} onPress={preview.accept} />
        )
      }
    >
      <ProposedSessions preview={preview} />
    </Screen>
  );
}
