import { SetupError } from '@giaplai/server/setup-error';
import pg from 'pg';

export const devDatabaseUrl =
  process.env.DATABASE_URL || 'postgres://giaplai:giaplai@127.0.0.1:5432/giaplai_dev';

/** Another database on the same PostgreSQL server. */
export function databaseUrlFor(name: string): string {
  return Object.assign(new URL(devDatabaseUrl), { pathname: `/${name}` }).href;
}

function unusable(error: NodeJS.ErrnoException): never {
  throw new SetupError(
    [
      `Cannot use PostgreSQL (${error.message || error.code}).`,
      'Start it, and set DATABASE_URL to postgres://USER:PASSWORD@HOST:5432/giaplai_dev for a role',
      "that may create databases, or add the default one: create role giaplai login createdb password 'giaplai';",
    ].join('\n'),
  );
}

async function connect(url: () => string): Promise<pg.Client> {
  const client = new pg.Client({ connectionString: url(), connectionTimeoutMillis: 15_000 });
  await client.connect();
  return client;
}

/** Lends a connection from which databases can be created and dropped. */
export async function withPostgres<Result>(
  work: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = await connect(() => databaseUrlFor('postgres')).catch(unusable);
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}

export async function createDatabase(
  client: pg.Client,
  name: string,
  template = 'template0',
): Promise<void> {
  await client
    .query(`create database ${pg.escapeIdentifier(name)} template ${template} encoding 'UTF8'`)
    .catch(unusable);
}

export async function createDevDatabaseIfMissing(): Promise<void> {
  const NO_SUCH_DATABASE = '3D000';
  await connect(() => new URL(devDatabaseUrl).href).then(
    (client) => client.end(),
    (error: NodeJS.ErrnoException) => {
      if (error.code !== NO_SUCH_DATABASE) unusable(error);
      const name = decodeURI(new URL(devDatabaseUrl).pathname.slice(1));
      return withPostgres((client) => createDatabase(client, name));
    },
  );
}
