export const signingMigration = `
  create table signing_codes (
    user_id uuid not null references users on delete cascade,
    statement_hash text not null,
    code_hash bytea not null,
    expires_at timestamptz not null,
    primary key (user_id, statement_hash)
  );

  create table signing_attempts (
    user_id uuid primary key references users on delete cascade,
    wrong_codes integer not null,
    locked_until timestamptz
  );
`;
