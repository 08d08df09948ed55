import { z } from 'zod';

const port = z.coerce.number('must be a port number').int().min(0).max(65_535);

const devSettingsSchema = z.object({
  PORT: port.default(8787),
  PREVIEW_PORT: port.default(5173),
  DEV_HOST: z
    .hostname("must be this computer's address, such as 192.168.1.20")
    .optional(),
  ASKS_PER_MINUTE: z.coerce
    .number('must be a whole number above 0')
    .int()
    .min(1)
    .optional(),
});

export function readDevSettings(environment: NodeJS.ProcessEnv) {
  const given = Object.entries(environment).filter(([, value]) =>
    value?.trim(),
  );
  const settings = devSettingsSchema.safeParse(Object.fromEntries(given));
  if (!settings.success) {
    const faults = settings.error.issues.map(
      ({ path, message }) => `${path.join()} ${message}`,
    );
    throw new Error(faults.join('; '));
  }
  return settings.data;
}
