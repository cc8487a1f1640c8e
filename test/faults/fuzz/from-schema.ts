import fc from 'fast-check';
import { oddText } from './damage';

/**
 * Values that a JSON schema admits. `known` holds real values by the name of their field, so that a
 * request gets past the first look-up.
 */
export function valuesFrom(components: object, known: Record<string, unknown[]>) {
  function text({ format, pattern, allOf, minLength = 0, maxLength = Infinity }) {
    // An address is never made up, since the server might call it.
    if (format === 'uri') return fc.constantFrom(...known.url);
    if (format === 'uuid') return fc.uuid();
    if (format === 'base64')
      return fc.base64String({ minLength, maxLength: Math.min(maxLength, minLength + 200) });
    const expression = pattern ?? allOf?.[0].pattern;
    if (!expression)
      return fc
        .oneof(fc.lorem(), oddText)
        .map((any) => any.padEnd(minLength, 'x').slice(0, maxLength));
    return fc.stringMatching(new RegExp(expression)).map((match) => match.padEnd(minLength, match));
  }

  function shaped(schema, field: string): fc.Arbitrary<unknown> {
    const { $ref, type, properties = {}, required = [], minimum = -1e6, maximum } = schema;
    const options =
      schema.oneOf ?? schema.anyOf ?? (Array.isArray(type) && type.map((one) => ({ type: one })));
    if ($ref) return shaped(components[$ref.split('/').at(-1)], field);
    if ('const' in schema || schema.enum)
      return fc.constantFrom(...(schema.enum ?? [schema.const]));
    if (options) return fc.oneof(...options.map((option) => shaped(option, field)));
    if (type === 'string') return text(schema);
    if (type === 'boolean') return fc.boolean();
    if (type === 'null') return fc.constant(null);
    if (type === 'integer' || type === 'number')
      return fc.integer({ min: minimum, max: maximum ?? (schema.exclusiveMaximum ?? 1e6) - 1 });
    if (type === 'array') {
      const { minItems: minLength = 0, maxItems = Infinity } = schema;
      return fc.array(shaped(schema.items, field), {
        minLength,
        maxLength: Math.min(maxItems, minLength + 2),
      });
    }
    if (type !== 'object') throw new Error(`No values for "${field}": ${JSON.stringify(schema)}`);
    const fields = Object.entries(properties).map(([name, part]) => [name, valuesOf(part, name)]);
    return fc.record(Object.fromEntries(fields), { requiredKeys: required, noNullPrototype: true });
  }

  function valuesOf(schema: object, field = ''): fc.Arbitrary<unknown> {
    const madeUp = shaped(schema, field);
    return known[field]
      ? fc.oneof({ weight: 6, arbitrary: fc.constantFrom(...known[field]) }, madeUp)
      : madeUp;
  }
  return valuesOf;
}
