import type { AxiosInstance } from 'axios';
import type { CrashReports } from './crashReports/crashReports';
import type { Database } from './database/database';
import type { Notifier } from './notifier/notifier';
import type { SecretStore } from './secrets/secretStore';

/** All that the app needs from outside itself. Each entry point hands in its own. */
export interface Services {
  database: Database;
  /** Knows the backend's address. */
  http: AxiosInstance;
  secrets: SecretStore;
  /** Absent in a browser without notifications. */
  notifier?: Notifier;
  /** Absent in browsers. */
  crashReports?: CrashReports;
}
