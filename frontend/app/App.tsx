import { useState, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { Breakdown } from '@/components/feedback/Breakdown';
import { Feedback } from '@/components/feedback/Feedback';
import { QuestionProvider } from '@/components/feedback/QuestionProvider';
import { reportFailure } from '@/store/feedback/thunks';
import type { AppStore } from '@/store/store';
import { ThemeProvider } from '@/theme/ThemeProvider';
import { Launch } from './Launch';
import { Navigation } from './navigation/Navigation';
import { PlatformShell } from './PlatformShell';

export function App({ store }: { store: AppStore }): ReactNode {
  // After a breakdown, the screen that caused it is not opened again.
  const [hasBrokenDown, setHasBrokenDown] = useState(false);
  return (
    <Provider store={store}>
      <SafeAreaProvider>
        <ThemeProvider>
          <View role="main" className="flex-1">
            <ErrorBoundary
              FallbackComponent={Breakdown}
              onError={(error) => store.dispatch(reportFailure(error))}
              onReset={() => setHasBrokenDown(true)}
            >
              <PlatformShell>
                <Launch>
                  <QuestionProvider>
                    <Navigation startsOnHome={hasBrokenDown} />
                  </QuestionProvider>
                  <Feedback />
                </Launch>
              </PlatformShell>
            </ErrorBoundary>
          </View>
        </ThemeProvider>
      </SafeAreaProvider>
    </Provider>
  );
}
