import { html } from 'hono/html';
import { componentPath, type JsonSchema, type JsonSchemas } from './json-schemas';

export type Html = ReturnType<typeof html>;

const constraints = [
  'format',
  'minimum',
  'maximum',
  'exclusiveMaximum',
  'minLength',
  'maxLength',
  'minItems',
  'maxItems',
  'default',
] as const;

function showConstraints(schema: JsonSchema): Html {
  const notes = constraints
    .filter((name) => name in schema && Math.abs(Number(schema[name])) !== Number.MAX_SAFE_INTEGER)
    .map((name) => `${name} ${JSON.stringify(schema[name])}`);
  if (schema.pattern && !schema.format) notes.push(schema.pattern);
  return notes.length > 0 ? html` <small>${notes.join(', ')}</small>` : html``;
}

export function showRows(rows: [name: string, note: string, value: Html | string][]): Html {
  const items = rows.map(
    ([name, note, value]) =>
      html`<div>
        <dt><code>${name}</code> <small>${note}</small></dt>
        <dd>${value}</dd>
      </div>`,
  );
  return html`<dl>${items}</dl>`;
}

function showShape(schema: JsonSchema): Html {
  const { $ref, items, required = [], type = 'any value' } = schema;
  const name = $ref?.replace(componentPath, '');
  const values = 'const' in schema ? [schema.const] : schema.enum;
  const options = (schema.oneOf ?? schema.anyOf) as JsonSchema[] | undefined;
  const fields = Object.entries((schema.properties ?? {}) as JsonSchemas);

  if (name) return html`<a href="#${name}">${name}</a>`;
  if (values) return html`<code>${values.map((value) => JSON.stringify(value)).join(' | ')}</code>`;
  if (items) return html`list of ${showSchema(items as JsonSchema)}`;
  if (options?.every(({ description }) => description))
    return showRows(options.map((option) => [`${option.const}`, '', `${option.description}`]));
  if (options) return html`${options.map((option, at) => [at ? ' or ' : '', showSchema(option)])}`;
  if (fields.length === 0) return html`${[type].flat().join(' or ')}`;
  return showRows(
    fields.map(([field, part]) => [
      field,
      required.includes(field) ? '' : 'optional',
      showSchema(part),
    ]),
  );
}

export function showSchema(schema: JsonSchema): Html {
  return html`${showShape(schema)}${showConstraints(schema)}`;
}
