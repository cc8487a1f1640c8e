import { SetupError } from '@giaplai/server/setup-error';
import pg from 'pg';

const NO_SUCH_DATABASE = '3D000';

const devDatabaseUrl =
  process.env.DATABASE_URL || 'postgres://giaplai:giaplai@127.0.0.1:5432/giaplai_dev';

function unusable(error: NodeJS.ErrnoException): never {
  throw new SetupError(
    [
      `Cannot use PostgreSQL (${error.message || error.code}).`,
      'Start it, and set DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/giaplai_dev for a role that may',
      "create databases. Or add the default role: create role giaplai login createdb password 'giaplai';",
    ].join('\n'),
  );
}

function serverAddress(): URL {
  return URL.parse(devDatabaseUrl) ?? unusable(new Error('DATABASE_URL is not a URL'));
}

export function devDatabaseName(): string {
  return decodeURI(serverAddress().pathname.slice(1)) || 'giaplai_dev';
}

/** Another database on the same PostgreSQL server. */
export function databaseUrlFor(name: string): string {
  return Object.assign(serverAddress(), { pathname: `/${name}` }).href;
}

async function connect(connectionString: string): Promise<pg.Client> {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 15_000 });
  await client.connect();
  return client;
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

/** Lends a connection from which databases can be created and dropped. */
export async function withPostgres<Result>(
  work: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = await connect(databaseUrlFor('postgres')).catch(unusable);
  return work(client).finally(() => client.end());
}

/** Lends a connection to a database, which is created if it is missing. */
export async function withDatabase<Result>(
  name: string,
  work: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const url = databaseUrlFor(name);
  const client = await connect(url).catch(async (error: NodeJS.ErrnoException) => {
    if (error.code !== NO_SUCH_DATABASE) unusable(error);
    await withPostgres((postgres) => createDatabase(postgres, name));
    return connect(url);
  });
  return work(client).finally(() => client.end());
}
