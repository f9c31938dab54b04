import { NavigationContainer, type DocumentTitleOptions } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { selectAwaitsPast, selectOwner } from '@/store/account/slice';
import { useAppSelector } from '@/store/hooks';
import { navigationTheme } from '@/theme/libraryThemes';
import { useTheme } from '@/theme/useTheme';
import { BackgroundWork } from '../BackgroundWork';
import { linking } from './linking';
import { RootStack } from './RootStack';

const documentTitle: DocumentTitleOptions = {
  formatter: (_, route) =>
    `${route?.name.replace(/\B[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`)} · Foredue`,
};

const HOME = { routes: [{ name: 'Tabs' }] };

export function Navigation({ startsOnHome }: { startsOnHome: boolean }): ReactNode {
  const theme = useTheme();
  const owner = useAppSelector(selectOwner);
  const awaitsPast = useAppSelector(selectAwaitsPast);
  const [isReady, setIsReady] = useState(false);
  return (
    <NavigationContainer
      linking={linking}
      documentTitle={documentTitle}
      initialState={startsOnHome ? HOME : undefined}
      theme={useMemo(() => navigationTheme(theme), [theme])}
      onReady={() => setIsReady(true)}
    >
      <RootStack />
      {isReady && owner !== null && !awaitsPast && <BackgroundWork key={owner} />}
    </NavigationContainer>
  );
}
