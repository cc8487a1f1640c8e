import { randomUUID } from 'node:crypto';
import { reviewerSchema, type Court } from '@giaplai/core/court/endpoints';
import { instant } from '../clock';
import type { Database } from '../database/connect';
import type { Services } from '../services';

/** Letter case aside. Accents do tell places apart. */
const { compare } = new Intl.Collator('vi', { sensitivity: 'accent', numeric: true });

export async function listCourts(db: Database): Promise<Court[]> {
  const courts = await db.selectFrom('courts').select(['id', 'name']).execute();
  const reviewers = await db
    .selectFrom('users')
    .selectAll()
    .where('role', '=', 'court')
    .where('courtName', 'is not', null)
    .orderBy('createdAt')
    .execute();
  return courts
    .sort((first, second) => compare(first.name, second.name))
    .map((court) => ({
      ...court,
      reviewers: reviewers
        .filter(({ courtName }) => courtName === court.name)
        .map((reviewer) => reviewerSchema.parse(reviewer)),
    }));
}

export async function findCourt(db: Database, name: string): Promise<Court | undefined> {
  return (await listCourts(db)).find((court) => compare(court.name, name) === 0);
}

/** Adding one that exists returns it. */
export async function addCourt({ db, clock }: Services, name: string): Promise<Court> {
  const known = await findCourt(db, name);
  if (known) return known;
  const { id } = await db
    .insertInto('courts')
    .values({ id: randomUUID(), name, createdAt: instant(clock) })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ name }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return { id, name, reviewers: [] };
}
