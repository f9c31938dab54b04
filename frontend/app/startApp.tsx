import { registerRootComponent } from 'expo';
import type { Services } from '@/services/services';
import { createStore, type AppStore } from '@/store/store';
import { App } from './App';

export function startApp(services: Services): AppStore {
  const store = createStore(services);
  registerRootComponent(() => <App store={store} />);
  return store;
}
