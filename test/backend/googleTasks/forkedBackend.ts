import { startTestBackend } from '../../harness/backend';

// A backend that can be killed. The production bundle will not do, since it calls the real Google.
const { url } = await startTestBackend(JSON.parse(process.argv[2]));
process.once('disconnect', () => process.exit());
process.send(url);
