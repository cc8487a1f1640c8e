export const httpMigration = `
  create table idempotency_keys (
    id bytea primary key,
    request_hash bytea not null,
    answer bytea,
    claimed_at timestamptz not null
  );

  create table rate_limits (
    id bytea primary key,
    used integer not null,
    resets_at timestamptz not null
  );
`;
