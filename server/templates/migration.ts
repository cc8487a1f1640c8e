export const templatesMigration = `
  create table templates (
    user_id uuid not null references users on delete cascade,
    id uuid not null,
    sealed_name text not null,
    sealed_content text not null,
    created_at timestamptz not null,
    primary key (user_id, id)
  );
`;
