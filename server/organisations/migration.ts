export const organisationsMigration = `
  -- A tax code is not unique: anyone can type one, and must not shut its real holder out by it.
  create table organisations (
    id uuid primary key,
    name text not null,
    tax_code text not null,
    tax_code_confirmed_at timestamptz,
    founder_key text not null,
    nonce text not null
  );

  create table members (
    organisation_id uuid not null references organisations,
    user_id uuid not null references users,
    role text not null,
    is_steward boolean not null,
    joined_at timestamptz not null,
    left_at timestamptz,
    primary key (organisation_id, user_id)
  );
  create index on members (user_id);

  create table appointments (
    organisation_id uuid not null references organisations,
    email text not null,
    signing_key text,
    act json not null
  );
  create index on appointments (organisation_id);

  create table member_invitations (
    id uuid primary key,
    organisation_id uuid not null references organisations,
    email text not null,
    invited_by uuid not null references users,
    expires_at timestamptz not null,
    unique (email, organisation_id)
  );

  create index on parties (organisation_id, user_id) where organisation_id is not null;
  create index on parties (user_id) where left_at is not null;
`;
