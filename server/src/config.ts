import { z } from 'zod';

const required = { error: ({ input }: { input?: unknown }) => (input ? undefined : 'is missing') };

const settings = z.object({
  DATABASE_URL: z.string(required).min(1),
  TOKEN_SECRET: z.string(required).min(32, 'needs at least 32 characters'),
  PUBLIC_URL: z.url(required),
  GATEWAYS_MODULE: z.string(required).min(1),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65535).default(4000),
  MEDIA_DIR: z.string().default('.data/media'),
  TRUSTED_PROXIES: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export interface Config {
  databaseUrl: string;
  tokenSecret: string;
  /** Where phones and browsers reach this server; pay links start with it. */
  publicUrl: string;
  host: string;
  port: number;
  mediaDir: string;
  trustedProxies: number;
  logLevel: string;
}

/** Throws an error that names every setting at fault. */
export function readSettings(env: NodeJS.ProcessEnv): { config: Config; gatewaysModule: string } {
  const { data, error } = settings.safeParse(env);
  if (error) {
    throw new Error(
      error.issues.map(({ path, message }) => `${path.join()}: ${message}`).join('\n'),
    );
  }
  return {
    gatewaysModule: data.GATEWAYS_MODULE,
    config: {
      databaseUrl: data.DATABASE_URL,
      tokenSecret: data.TOKEN_SECRET,
      publicUrl: data.PUBLIC_URL.replace(/\/+$/, ''),
      host: data.HOST,
      port: data.PORT,
      mediaDir: data.MEDIA_DIR,
      trustedProxies: data.TRUSTED_PROXIES,
      logLevel: data.LOG_LEVEL,
    },
  };
}
