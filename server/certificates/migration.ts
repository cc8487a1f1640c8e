export const certificatesMigration = `
  create table trusted_certificates (
    sha256 text not null,
    role text not null,
    der bytea not null,
    primary key (sha256, role)
  );

  create table signing_requests (
    id uuid not null unique,
    user_id uuid not null references users on delete cascade,
    contract_id uuid not null references contracts on delete cascade,
    statement jsonb not null,
    provider_id text,
    provider_name text not null,
    stage text not null,
    expires_at timestamptz not null,
    admission_hash bytea unique,
    key jsonb,
    act jsonb,
    transaction bytea,
    failure text,
    provider_message text,
    primary key (contract_id, user_id)
  );
`;
