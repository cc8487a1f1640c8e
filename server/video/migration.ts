export const videoMigration = `
  create table video_slots (
    id uuid primary key,
    operator_id uuid not null references users on delete cascade,
    starts_at timestamptz not null,
    ends_at timestamptz not null,
    session_id uuid unique references kyc_sessions on delete set null,
    revision integer not null default 0,
    unique (starts_at, operator_id)
  );

  create table video_seats (
    session_id uuid not null references kyc_sessions on delete cascade,
    side text not null,
    ticket_hash bytea not null unique,
    sign_in_id uuid not null references sessions on delete cascade,
    presence jsonb,
    seen_at timestamptz,
    primary key (session_id, side)
  );
  create index on video_seats (sign_in_id);
`;
