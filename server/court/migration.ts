export const courtMigration = `
  create table courts (
    id uuid primary key,
    name text not null unique,
    created_at timestamptz not null
  );
  create index on users (court_name) where court_name is not null;
`;
