import { z } from 'zod';
import {
  COORDINATE_CONVENTIONS,
  DEFAULT_PIXEL_BUDGET,
} from './guide/visionModel';
import { DEFAULT_LIMITS } from './serverLimits';

type Environment = Record<string, string | undefined>;

const webAddress = z.url({
  protocol: /^https?$/,
  error: 'must be an http(s) address',
});

const oneOf = <const Values extends readonly string[]>(values: Values) =>
  z.enum(values, `must be one of ${values.join(', ')}`);

const wholeNumber = (min: number, max: number) =>
  z.coerce
    .number(`must be a whole number from ${min} to ${max}`)
    .int()
    .min(min)
    .max(max);

const proxySchema = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

const proxyList = z
  .string()
  .transform(list => list.split(/\s*,\s*/))
  .refine(
    proxies => proxies.every(proxy => proxySchema.safeParse(proxy).success),
    "must list your proxies' addresses or CIDR ranges",
  );

export const modelSettingsSchema = z.object({
  MODEL_BASE_URL: webAddress,
  MODEL_NAME: z.string(),
  MODEL_API_KEY: z.string().optional(),
  MODEL_COORDINATES: oneOf(COORDINATE_CONVENTIONS).default('pixels'),
  MODEL_MAX_PIXELS: wholeNumber(100_000, 25_000_000).default(
    DEFAULT_PIXEL_BUDGET,
  ),
});

const settingsSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'must be a postgresql:// address',
  }),
  ...modelSettingsSchema.shape,
  BILLING_URL: webAddress,
  BILLING_API_KEY: z.string(),
  HOST: z.string().default('0.0.0.0'),
  PORT: wholeNumber(0, 65_535).default(8787),
  TRUST_PROXY: proxyList.optional(),
  ASKS_PER_MINUTE: wholeNumber(1, 1_000_000).default(
    DEFAULT_LIMITS.asksPerMinute,
  ),
  MAX_ASKS_IN_FLIGHT: wholeNumber(1, 1_000_000).default(
    DEFAULT_LIMITS.maxAsksInFlight,
  ),
  LOG_LEVEL: oneOf(['error', 'warn', 'info', 'debug', 'trace']).default('info'),
});

export type ModelSettings = z.infer<typeof modelSettingsSchema>;

/** Throws one line that names every faulty setting, and never its value. */
function read<Settings>(schema: z.ZodType<Settings>, environment: Environment) {
  const given = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [
      name,
      value?.trim() || undefined,
    ]),
  );
  const settings = schema.safeParse(given);
  if (settings.success) {
    return settings.data;
  }
  const faults = settings.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `${name} ${given[name] ? message : 'is not set'}`;
  });
  throw new Error(faults.join('; '));
}

export const readSettings = (environment: Environment) =>
  read(settingsSchema, environment);

export const readModelSettings = (environment: Environment) =>
  read(modelSettingsSchema, environment);
