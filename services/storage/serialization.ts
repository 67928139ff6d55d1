import { z } from 'zod';

const SCHEMA_VERSION = 1;

const envelopeSchema = z.object({ schemaVersion: z.number(), data: z.unknown() });

/** Its message names the key and the field, never the stored content. */
export class InvalidValueError extends Error {
  name = 'InvalidValueError';
}

function validateValue<Value>(key: string, value: unknown, schema: z.ZodType<Value>): Value {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const fieldPaths = result.error.issues.map((issue) => issue.path.join('.'));
  throw new InvalidValueError(`invalid fields [${fieldPaths.join(', ')}] for key ${key}`);
}

function parseJson(key: string, text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new InvalidValueError(`malformed JSON for key ${key}`);
  }
}

/** Validates first, so that whatever is written can be read back. */
export function serializeValue<Value>(key: string, value: Value, schema: z.ZodType<Value>): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, data: validateValue(key, value, schema) });
}

export function deserializeValue<Value>(
  key: string,
  text: string,
  schema: z.ZodType<Value>,
): Value {
  const { schemaVersion, data } = validateValue(key, parseJson(key, text), envelopeSchema);
  if (schemaVersion !== SCHEMA_VERSION) {
    throw new InvalidValueError(`unsupported schemaVersion ${schemaVersion} for key ${key}`);
  }
  return validateValue(key, data, schema);
}
