import { formatPhone } from '@bwalo/core/rules/phone';
import { devDatabaseUrl } from './database';
import type { DevOptions } from './standIns';

const port = Number(process.env.PORT ?? 4000);

export const devSettings = {
  databaseUrl: devDatabaseUrl(),
  port,
  host: process.env.HOST ?? '127.0.0.1',
  publicUrl: process.env.PUBLIC_URL ?? `http://localhost:${port}`,
  onText: ({ to, text }) => console.log(`Text to ${formatPhone(to)}: ${text}`),
} satisfies DevOptions;
