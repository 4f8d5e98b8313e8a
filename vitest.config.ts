import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server,dev/server}/**/*.test.ts'],
    setupFiles: ['core/test/seedProperties.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // Far from Malawi, so that code which leans on the machine's zone fails here.
    env: { TZ: 'America/Los_Angeles' },
  },
});
