export const webhooksMigration = `
  create table webhooks (
    id uuid primary key,
    organisation_id uuid not null references organisations,
    url text not null,
    secret bytea not null,
    state text not null,
    created_at timestamptz not null,
    working_at timestamptz not null
  );
  create index on webhooks (organisation_id);

  create table webhook_deliveries (
    id uuid primary key,
    position bigint generated always as identity,
    webhook_id uuid not null references webhooks on delete cascade,
    payload json not null,
    state text not null,
    attempts integer not null,
    last_attempt_at timestamptz,
    next_attempt_at timestamptz,
    response_status integer,
    failure text,
    created_at timestamptz not null
  );
  create index on webhook_deliveries (webhook_id, position);
  create index on webhook_deliveries (next_attempt_at) where next_attempt_at is not null;
`;
