import { z } from 'zod';
import { namedRecords, namedValues } from './names';

export type JsonSchema = z.core.JSONSchema.JSONSchema;
export type JsonSchemas = Record<string, JsonSchema>;

export const componentPath = '#/components/schemas/';

/** Answers may gain fields, which a client generated from a closed schema would refuse. */
function leaveOpen({ jsonSchema }: { jsonSchema: JsonSchema }): void {
  if (jsonSchema.additionalProperties === false) delete jsonSchema.additionalProperties;
}

/** Converts them together, so that they refer to one copy of each named schema. */
export function toJsonSchemas(
  schemas: Record<string, z.ZodType>,
  io: 'input' | 'output',
): { converted: JsonSchemas; components: JsonSchemas } {
  const metadata = z.registry<{ id: string }>();
  for (const [id, schema] of Object.entries(namedValues)) metadata.add(schema, { id });
  for (const [name, schema] of Object.entries(namedRecords))
    metadata.add(schema, { id: io === 'input' ? `${name}Input` : name });

  const whole = JSON.stringify(
    z.toJSONSchema(z.object(schemas), { io, metadata, override: leaveOpen }),
  );
  const { properties, $defs } = JSON.parse(whole.replaceAll('#/$defs/', componentPath));
  return { converted: properties, components: $defs };
}
