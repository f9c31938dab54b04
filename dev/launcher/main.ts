import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import closeWithGrace from 'close-with-grace';
import { freePort } from '../backend/freePort';
import { startDevBackend, type Site } from '../backend/start';
import { prepareDatabase } from './database';
import { startExpo } from './expo';
import { expoWebsite } from './expoWebsite';
import { serveTrialOnly } from './trialOnly';

function lanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const found = addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal);
  if (!found) throw new Error('--lan needs this computer to be on a network');
  return found.address;
}

const { lan = false, sample } = parseArgs({
  options: { lan: { type: 'boolean' }, sample: { type: 'boolean' } },
}).values;
if (sample) process.env.EXPO_PUBLIC_SAMPLE_TERM = '1';

const publicHost = lan ? lanAddress() : '127.0.0.1';
const port = await freePort(Number(process.env.PORT) || 3000);
const expo = startExpo(await freePort(port === 8081 ? 0 : 8081), port, lan);
const site: Site = {
  host: lan ? '0.0.0.0' : publicHost,
  publicHost,
  port,
  url: `http://${lan ? publicHost : 'localhost'}:${port}`,
  website: expoWebsite(expo.url, expo.ready),
};

const server = await prepareDatabase().then(
  (databaseUrl) => startDevBackend(site, databaseUrl),
  (error: Error) => serveTrialOnly(site, error.message),
);
// Stopping ends Expo, and Expo's end asks to stop, so the work is done once.
let stopping: Promise<unknown> | undefined;
const { close } = closeWithGrace({ delay: 5000, logger: false }, async ({ err }) => {
  if (err) console.error(err);
  await (stopping ??= Promise.all([expo.stop(), server.stop()]));
});
void expo.exited.then(close);

await expo.ready;
const directions = Object.entries({ Foredue: site.url, ...server.directions });
console.log(`\n${directions.map(([label, text]) => `  ${label.padEnd(15)}${text}`).join('\n')}\n`);
