import { refuseUnless } from '@giaplai/core/errors/refusal';
import { templateLimits, type templateEndpoints } from '@giaplai/core/templates/endpoints';
import type { Call } from '../http/route';

export async function saveTemplate({
  services,
  user,
  input,
}: Call<typeof templateEndpoints.save>): Promise<Record<string, never>> {
  const { templateId: id, ...sealed } = input;
  const saved = { ...sealed, createdAt: services.clock.now().toISOString() };
  await services.db.transaction().execute(async (trx) => {
    // Saves at the same moment take turns, so that none slips past the limit.
    await trx.selectFrom('users').select('id').where('id', '=', user.id).forNoKeyUpdate().execute();
    const others = await trx
      .selectFrom('templates')
      .select('id')
      .where('userId', '=', user.id)
      .where('id', '<>', id)
      .execute();
    refuseUnless(others.length < templateLimits.count, 'too_many_templates');
    await trx
      .insertInto('templates')
      .values({ ...saved, id, userId: user.id })
      .onConflict((conflict) => conflict.columns(['userId', 'id']).doUpdateSet(saved))
      .execute();
  });
  return {};
}
