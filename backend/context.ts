import type { Logger } from 'pino';
import type { Database } from './db/database';
import type { Endpoints } from './providers/endpoints';
import type { Cipher } from './services/cipher';
import type { Settings } from './settings';

/** What every route, service and job of one running backend shares. */
export interface Context {
  settings: Settings;
  endpoints: Endpoints;
  db: Database;
  cipher: Cipher;
  log: Logger;
  now: () => number;
}
