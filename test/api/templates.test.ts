import {
  listOwnTemplates,
  openOwnTemplate,
  saveOwnTemplate,
} from '@giaplai/client/templates/own-templates';
import { bodyOf, image } from '@giaplai/core/body/builders';
import { templateEndpoints, templateLimits } from '@giaplai/core/templates/endpoints';
import { expect, test } from 'vitest';
import { serverForTests } from '../support/api-server';
import { outcomeOf } from '../support/sign-in';

const server = await serverForTests();
const hash = 'a'.repeat(64);
const written = (text: string, picture = new Uint8Array([1, 2, 3])) =>
  ({
    format: 'written',
    document: bodyOf([text, image(hash, 10, 10)]),
    images: { [hash]: picture },
  }) as const;

test('a template comes back with its pictures, is replaced by name, and is unreadable on the server', async () => {
  const an = await server.signUp();
  await saveOwnTemplate(an, 'Mẫu MARKER', written('first'));
  await saveOwnTemplate(an, ' Mẫu  MARKER'.normalize('NFD'), written('MARKER'));
  const listed = await listOwnTemplates(an);
  expect(listed).toMatchObject([{ name: 'Mẫu MARKER' }]);
  expect(await openOwnTemplate(an, listed[0].id)).toEqual(written('MARKER'));

  const row = await server.db
    .selectFrom('templates')
    .selectAll()
    .where('userId', '=', an.user.id)
    .executeTakeFirstOrThrow();
  expect(atob(row.sealedName) + atob(row.sealedContent)).not.toContain('MARKER');
});

test('only its owner lists, reads or deletes a template', async () => {
  const [an, binh] = await Promise.all([server.signUp(), server.signUp()]);
  await saveOwnTemplate(an, 'Mẫu', written('text'));
  const [{ id: templateId }] = await listOwnTemplates(an);

  expect(await listOwnTemplates(binh)).toEqual([]);
  expect(await outcomeOf(openOwnTemplate(binh, templateId))).toBe('not_found');
  await binh.api.call(templateEndpoints.delete, { templateId });
  expect(await listOwnTemplates(an)).toHaveLength(1);
  await an.api.call(templateEndpoints.delete, { templateId });
  expect(await listOwnTemplates(an)).toEqual([]);
});

test('the limits on size and number hold, also for saves at the same moment', async () => {
  const an = await server.signUp();
  const save = (name: string, picture?: Uint8Array) =>
    outcomeOf(saveOwnTemplate(an, name, written('text', picture)));
  expect(await save('0', new Uint8Array(templateLimits.bytes))).toBe('template_too_large');
  expect(await save('0', new Uint8Array(3_000_000))).toBe('done');
  const outcomes = await Promise.all(
    Array.from({ length: templateLimits.count + 2 }, (_, index) => save(String(index))),
  );
  expect(outcomes.filter((outcome) => outcome !== 'done')).toEqual([
    'too_many_templates',
    'too_many_templates',
  ]);
});
