import { fileURLToPath } from 'node:url';
import closeWithGrace from 'close-with-grace';
import { config as loadEnvFile } from 'dotenv';
import { destination } from 'pino';
import { SECOND } from '@foredue/core/time/units';
import { staticWebsite } from './http/staticWebsite';
import { createLog } from './log';
import { LIVE_ENDPOINTS } from './providers/endpoints';
import { readSettings } from './settings';
import { startBackend } from './start';

// Relative to the bundle, which is backend/dist/main.js.
const WEB_BUILD = fileURLToPath(new URL('../../frontend/dist', import.meta.url));

loadEnvFile({ quiet: true });
const log = createLog(destination({ sync: false }));

try {
  const backend = await startBackend(readSettings(process.env), {
    endpoints: LIVE_ENDPOINTS,
    website: staticWebsite(WEB_BUILD),
    now: Date.now,
    log,
  });
  closeWithGrace({ delay: 25 * SECOND, logger: log }, async ({ err, signal }) => {
    log[err ? 'fatal' : 'info']({ err, signal }, 'stopping');
    await backend.stop();
  });
} catch (error) {
  const { message, code } = error as NodeJS.ErrnoException;
  process.stderr.write(`Foredue could not start. ${message || code}\n`);
  process.exitCode = 1;
}
