import { create } from 'axios';
import { openDatabaseAsync } from 'expo-sqlite';
import { createDatabase } from './database/database';
import { createSystemNotifier } from './notifier/systemNotifier';
import { deviceSecrets } from './secrets/deviceSecrets';
import type { Services } from './services';

/** The real services of the phone or browser that the app runs on. */
export function deviceServices(backendUrl: string): Services {
  return {
    database: createDatabase(() => openDatabaseAsync('foredue.db')),
    http: create({ baseURL: backendUrl }),
    secrets: deviceSecrets,
    notifier: createSystemNotifier(),
  };
}
