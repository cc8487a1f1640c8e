export const integrationsMigration = `
  create table api_keys (
    id uuid primary key,
    organisation_id uuid not null references organisations,
    name text not null,
    scopes text[] not null,
    key_hash bytea not null unique,
    hint text not null,
    user_id uuid references users,
    created_at timestamptz not null
  );
  create index on api_keys (organisation_id);
`;
