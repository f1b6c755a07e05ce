import {z} from 'zod';

export const CONFIG = Symbol('config');

export interface Config {
  databaseUrl: string;
  port: number;
  quotaBytes: number;
  /** How many proxies stand in front, so that rate limits count the caller's address and not theirs. */
  proxyHops: number;
  /** For one address on one route. */
  requestsPerMinute: {sync: number; join: number; lookup: number};
}

const count = z.coerce.number().int().min(0);

const environmentSchema = z.object({
  DATABASE_URL: z.string('Give PostgreSQL’s address.').min(1),
  PORT: count.max(65535).default(3000),
  QUOTA_MB: count.min(1).default(5120),
  PROXY_HOPS: count.default(0),
  SYNC_PER_MINUTE: count.min(1).default(1200),
  JOINS_PER_MINUTE: count.min(1).default(10),
  LOOKUPS_PER_MINUTE: count.min(1).default(120),
});

export function readConfig(environment: NodeJS.ProcessEnv): Config {
  const {data, error} = environmentSchema.safeParse(environment);
  if (error) {
    throw new Error(z.prettifyError(error));
  }
  return {
    databaseUrl: data.DATABASE_URL,
    port: data.PORT,
    quotaBytes: data.QUOTA_MB * 1024 * 1024,
    proxyHops: data.PROXY_HOPS,
    requestsPerMinute: {
      sync: data.SYNC_PER_MINUTE,
      join: data.JOINS_PER_MINUTE,
      lookup: data.LOOKUPS_PER_MINUTE,
    },
  };
}
