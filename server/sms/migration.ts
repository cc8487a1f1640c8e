export const smsMigration = `
  create table sms_codes (
    user_id uuid not null references users on delete cascade,
    purpose text not null,
    code_hash bytea not null,
    expires_at timestamptz not null,
    primary key (user_id, purpose)
  );
`;
