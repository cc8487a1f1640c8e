import { Refusal } from '@giaplai/core/errors/refusal';
import { templateEndpoints, templateLimits } from '@giaplai/core/templates/endpoints';
import { route } from '../http/route';
import type { Subject } from '../subject';
import { saveTemplate } from './save-template';

export const templates: Subject = {
  routes: [
    route(templateEndpoints.list, async ({ services: { db }, user }) => ({
      items: await db
        .selectFrom('templates')
        .select(['id', 'sealedName', 'createdAt'])
        .where('userId', '=', user.id)
        .orderBy('createdAt', 'desc')
        .execute(),
    })),
    route(templateEndpoints.get, ({ services: { db }, user, input }) =>
      db
        .selectFrom('templates')
        .select('sealedContent')
        .where('userId', '=', user.id)
        .where('id', '=', input.templateId)
        .executeTakeFirstOrThrow(() => new Refusal('not_found')),
    ),
    route(templateEndpoints.save, saveTemplate, {
      maxBodyBytes: 1.5 * templateLimits.bytes,
      onRepeat: 'run',
    }),
    route(templateEndpoints.delete, async ({ services: { db }, user, input }) => {
      await db
        .deleteFrom('templates')
        .where('userId', '=', user.id)
        .where('id', '=', input.templateId)
        .execute();
      return {};
    }),
  ],
  // The key that sealed them is gone for good.
  async onKeysReplaced(_, trx, user) {
    await trx.deleteFrom('templates').where('userId', '=', user.id).execute();
  },
};
