import { html, raw } from 'hono/html';
import type { Content, OpenApiDocument, Operation } from './document';
import { showRows, showSchema, type Html } from './show-schema';

export const pageStyle = `
  :root { color-scheme: light dark; --card: #f7f9fc; --quiet: #4b5563; --link: #0069b4; }
  @media (prefers-color-scheme: dark) { :root { --card: #1c1c1e; --quiet: #9ca3af; --link: #93c5fd; } }
  body { font: 16px/1.5 system-ui, sans-serif; max-width: 920px; margin: auto; padding: 16px; overflow-wrap: anywhere; }
  a { color: var(--link); }
  small { color: var(--quiet); }
  nav { display: flex; flex-wrap: wrap; gap: 0 20px; line-height: 44px; }
  section { background: var(--card); border-radius: 20px; padding: 16px; margin: 12px 0; }
  h3, dl, dd { margin: 0; }
  h4, section p { margin: 12px 0 4px; }
  dl > div { display: flex; flex-wrap: wrap; gap: 0 16px; padding: 4px 0; border-top: 1px solid #8884; }
  dt { flex: 0 0 14em; }
  dd { flex: 1 1 14em; padding-left: 12px; }`;

type PlacedOperation = Operation & { method: string; path: string };

function showContent(heading: string, content: Content = {}): Html[] {
  return Object.entries(content).map(
    ([type, { schema }]) =>
      html`<h4>${heading} <small>${type}</small></h4>
        ${showSchema(schema)}`,
  );
}

function showOperation(operation: PlacedOperation): Html {
  const { operationId, method, path, summary, description, parameters } = operation;
  const rows = showRows(
    parameters.map(({ name, in: where, required, schema }) => [
      name,
      required ? where : `${where}, optional`,
      showSchema(schema),
    ]),
  );
  return html`<section id="${operationId}">
    <h3><code>${method.toUpperCase()} ${path}</code></h3>
    <p>${summary}. ${description} <small>${operationId}</small></p>
    ${parameters.length > 0 && rows} ${showContent('Body', operation.requestBody?.content)}
    ${showContent('Answer', operation.responses[200].content)}
  </section>`;
}

/** Plain HTML: it shares its origin with the users' keys, so it runs no script at all. */
export function referencePage({ info, paths, components }: OpenApiDocument): Html {
  const operations = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({ ...operation, method, path })),
  );
  const tags = [...new Set(operations.flatMap((operation) => operation.tags))].sort();
  const chapters = tags.map((tag) => [
    html`<h2 id="tag-${tag}">${tag}</h2>`,
    operations.filter((operation) => operation.tags.includes(tag)).map(showOperation),
  ]);
  const schemas = Object.entries(components.schemas)
    .sort(([first], [second]) => first.localeCompare(second))
    .map(
      ([name, schema]) =>
        html`<section id="${name}">
          <h3>${name}</h3>
          ${showSchema(schema)}
        </section>`,
    );
  return html`<!doctype html>
    <html lang="en">
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <title>${info.title}</title>
      ${raw(`<style>${pageStyle}</style>`)}
      <main>
        <h1>${info.title}, version ${info.version}</h1>
        <p>${info.description} This page shows <a href="/openapi.json">openapi.json</a>.</p>
        <nav>
          ${tags.map((tag) => html`<a href="#tag-${tag}">${tag}</a>`)}
          <a href="#schemas">Schemas</a> <a href="#ErrorCode">Error codes</a>
        </nav>
        ${chapters}
        <h2 id="schemas">Schemas</h2>
        ${schemas}
      </main>
    </html>`;
}
