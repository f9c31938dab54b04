import { fileURLToPath } from 'node:url';

export const WEB_ROOT = fileURLToPath(new URL('../../frontend/dist', import.meta.url));
