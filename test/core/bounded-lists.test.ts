import { eventManifestSchema } from '@giaplai/client/contracts/events';
import { versionManifestSchema } from '@giaplai/client/contracts/open-version';
import { subjects } from '@giaplai/server/subjects';
import { expect, test } from 'vitest';
import { z } from 'zod';

// Zod refuses a list that is too long unread. With no limit it describes every bad item, for seconds.
test('every list in a request or a manifest has a limit', () => {
  const requests = subjects.flatMap(({ routes = [] }) =>
    routes.map(({ endpoint }) => [endpoint.name, endpoint.input]),
  );
  const schemas = { ...Object.fromEntries(requests), versionManifestSchema, eventManifestSchema };
  const unbounded: string[] = [];
  for (const [name, schema] of Object.entries(schemas)) {
    JSON.stringify(z.toJSONSchema(schema, { io: 'input' }), (field, part) => {
      if (part?.type === 'array' && !part.maxItems) unbounded.push(`${name}: ${field}`);
      return part;
    });
  }
  expect(unbounded).toEqual([]);
});
