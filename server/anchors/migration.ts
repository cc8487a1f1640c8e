export const anchorsMigration = `
  -- The same as lookUpCode in core.
  create function look_up_code(contract_id uuid, version_id uuid) returns text
    language sql immutable
    as $$ select left(encode(sha256(uuid_send(contract_id) || uuid_send(version_id)), 'hex'), 32) $$;
  create index on anchors (look_up_code(contract_id, version_id)) where event_id is null;

  create table anchor_batches (
    id bigint generated always as identity primary key,
    root text not null,
    tree_size integer not null,
    outcome jsonb,
    created_at timestamptz not null
  );
  create unique index anchor_batches_one_open on anchor_batches ((true)) where outcome is null;

  create table anchor_leaves (
    anchor_id uuid primary key,
    contract_id uuid not null,
    batch_id bigint not null references anchor_batches,
    leaf_index integer not null,
    path text[] not null
  );

  create table anchor_transactions (
    batch_id bigint not null references anchor_batches,
    number integer not null,
    tx_id text not null,
    raw text not null,
    chain_id bigint not null,
    sender text not null,
    nonce bigint not null,
    signed_at timestamptz not null,
    primary key (batch_id, number)
  );

  create table anchor_attempt (
    is_latest boolean primary key default true check (is_latest),
    number integer not null,
    made_at timestamptz not null,
    fault text
  );
`;
