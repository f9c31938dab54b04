import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('../frontend', import.meta.url)) } },
  test: {
    include: ['{core,backend,device}/**/*.test.ts'],
    setupFiles: ['./fixtures/seedProperties.ts'],
    // With the timeout, this caps what fuzzed input may cost a reader.
    execArgv: ['--max-old-space-size=512'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
