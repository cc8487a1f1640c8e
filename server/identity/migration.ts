export const identityMigration = `
  create table kyc_sessions (
    id uuid primary key,
    position bigint generated always as identity,
    user_id uuid not null references users on delete cascade,
    method text not null,
    stage text not null,
    full_name text not null,
    consent_version integer not null,
    consent_language text not null,
    created_at timestamptz not null,
    challenge jsonb,
    check_started_at timestamptz,
    checks jsonb not null default '[]',
    holder bytea,
    provider_ref text not null,
    reason text,
    note text,
    decided_at timestamptz,
    decided_by uuid references users,
    erase_at timestamptz
  );
  create index on kyc_sessions (user_id, position);
  create index on kyc_sessions (stage, position) where stage in ('checks', 'operator');
  create index on kyc_sessions (position) where decided_at is not null;
  create index on kyc_sessions (erase_at) where erase_at is not null;

  create table kyc_captures (
    id uuid primary key,
    session_id uuid not null references kyc_sessions on delete cascade,
    kind text not null,
    picture bytea not null,
    unique (session_id, kind)
  );

  create table kyc_selfie_hashes (
    hash bytea primary key,
    session_id uuid not null references kyc_sessions on delete cascade,
    challenge_id uuid not null,
    pose text not null
  );
  create index on kyc_selfie_hashes (session_id);

  create table kyc_capture_views (
    session_id uuid not null references kyc_sessions on delete cascade,
    kind text not null,
    operator_id uuid not null references users,
    address text not null,
    viewed_at timestamptz not null
  );
  create index on kyc_capture_views (session_id);

  create table verified_numbers (
    user_id uuid primary key references users on delete cascade,
    number_hash bytea not null,
    former_number_hash bytea
  );
  create index on verified_numbers (number_hash);
`;
