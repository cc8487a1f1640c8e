export const accountsMigration = `
  create table users (
    id uuid primary key,
    email text not null unique,
    full_name text not null,
    phone text,
    role text not null,
    language text not null,
    court_name text,
    kyc_status text not null,
    kyc_method text,
    kyc_verified_at timestamptz,
    public_key text not null,
    signing_key text not null,
    created_at timestamptz not null
  );

  create table credentials (
    user_id uuid primary key references users on delete cascade,
    sign_in_secret_hash text not null,
    password_salt text not null,
    seed_under_password text not null,
    seed_under_recovery_code text not null
  );

  create table retired_keys (
    user_id uuid not null references users on delete cascade,
    public_key text not null,
    signing_key text not null,
    password_salt text not null,
    seed_under_password text not null,
    seed_under_recovery_code text not null,
    was_verified boolean not null,
    retired_at timestamptz not null
  );
  create index on retired_keys (user_id);

  create table sessions (
    id uuid primary key,
    user_id uuid not null references users on delete cascade,
    token_hash bytea not null unique,
    device_name text not null,
    unlocked boolean not null,
    read_only boolean not null default false,
    begun_with text not null default 'password',
    created_at timestamptz not null,
    last_seen_at timestamptz not null,
    expires_at timestamptz not null
  );
  create index on sessions (user_id);

  create table mailed_codes (
    id uuid primary key,
    email text not null,
    code_hash bytea not null,
    expires_at timestamptz not null
  );
  create index on mailed_codes (email);

  create table sign_up_tickets (
    ticket_hash bytea primary key,
    email text not null,
    expires_at timestamptz not null
  );

  create table staff_invitations (
    email text primary key,
    role text not null check (role in ('court', 'operator')),
    court_name text,
    created_at timestamptz not null
  );
`;
