import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';
import { FONT_FILES } from '@/theme/fontFiles';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ScreenFrame } from '../ui/ScreenFrame';

export function OpenElsewhere(): ReactNode {
  useFonts(FONT_FILES);
  return (
    <ScreenFrame footer={<Button label="Use Foredue here" onPress={() => location.reload()} />}>
      <EmptyState
        level={1}
        icon="browsers-outline"
        title="Open in another tab"
        detail="Foredue works in one tab at a time. Save anything that you are typing there first."
      />
    </ScreenFrame>
  );
}
