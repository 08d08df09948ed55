import { z, type ZodType } from 'zod';
import type { KeyValueStorage } from '../services/device/device';
import { createSerialQueue } from '../utils/serialQueue';

/** Kept in each record, so that a later format can upgrade them as they are read. */
const FORMAT_VERSION = 1;

const envelopeSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  value: z.unknown(),
});

export const encodeRecord = (value: unknown) =>
  JSON.stringify({ version: FORMAT_VERSION, value });

/** A damaged record reads as a missing one, so that it costs only itself. */
function decodeRecord<Value>(schema: ZodType<Value>, text?: string | null) {
  try {
    return text
      ? schema.parse(envelopeSchema.parse(JSON.parse(text)).value)
      : null;
  } catch {
    return null;
  }
}

export interface SingleRecord<Value> {
  read(): Promise<Value | null>;
  write(value: Value): Promise<void>;
  remove(): Promise<void>;
}

export function createRecordStorage(storage: KeyValueStorage) {
  // AsyncStorage does not promise that calls finish in the order they were made.
  const inOrder = createSerialQueue();

  async function readMany<Value>(keys: string[], schema: ZodType<Value>) {
    if (keys.length === 0) {
      return [];
    }
    const texts = await inOrder(() => storage.getMany(keys));
    return keys.map(key => decodeRecord(schema, texts[key]));
  }

  async function read<Value>(key: string, schema: ZodType<Value>) {
    const [value] = await readMany([key], schema);
    return value ?? null;
  }

  function write(values: Record<string, unknown>) {
    const entries = Object.entries(values).map(
      ([key, value]) => [key, encodeRecord(value)] as const,
    );
    return inOrder(() => storage.setMany(Object.fromEntries(entries)));
  }

  const remove = (keys: string[]) => inOrder(() => storage.removeMany(keys));

  async function keysUnder(prefix: string) {
    const keys = await inOrder(() => storage.getAllKeys());
    return keys.filter(key => key.startsWith(prefix));
  }

  function single<Value>(
    key: string,
    schema: ZodType<Value>,
  ): SingleRecord<Value> {
    return {
      read: () => read(key, schema),
      write: value => write({ [key]: value }),
      remove: () => remove([key]),
    };
  }

  return { read, readMany, write, remove, keysUnder, single };
}

export type RecordStorage = ReturnType<typeof createRecordStorage>;
