import { hash } from 'node:crypto';
import type { Endpoint } from '@giaplai/core/api/endpoint';
import type { Hono } from 'hono';
import { compress } from 'hono/compress';
import { secureHeaders } from 'hono/secure-headers';
import { openApiDocument, type OpenApiDocument } from './document';
import { pageStyle, referencePage } from './reference-page';
import type { Html } from './show-schema';

const headers = secureHeaders({
  strictTransportSecurity: false,
  contentSecurityPolicy: {
    defaultSrc: ["'none'"],
    styleSrc: [`'sha256-${hash('sha256', pageStyle, 'base64')}'`],
    frameAncestors: ["'none'"],
  },
});

export function serveOpenApi(app: Hono, endpoints: Endpoint[], publicUrl: string): void {
  let document: OpenApiDocument | undefined;
  let page: Html | undefined;
  const describe = (): OpenApiDocument => (document ??= openApiDocument(endpoints, publicUrl));
  app.get('/openapi.json', headers, compress(), (context) => context.json(describe() as object));
  app.get('/api/docs', headers, compress(), (context) =>
    context.html((page ??= referencePage(describe()))),
  );
}
