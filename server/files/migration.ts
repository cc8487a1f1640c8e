export const filesMigration = `
  -- No reference to contracts: a file may come before its draft's first save.
  create table files (
    contract_id uuid not null,
    id uuid not null,
    uploader_id uuid references users,
    parts integer not null,
    held_by text,
    expires_at timestamptz,
    primary key (contract_id, id),
    check ((held_by is null) <> (expires_at is null))
  );
  create index on files (uploader_id) where expires_at is not null;
  create index on files (expires_at) where expires_at is not null;
  create trigger evidence_is_kept before update or delete on files for each row
    when (old.held_by = 'record') execute function refuse_change();
  create trigger never_emptied before truncate on files execute function refuse_change();

  create table file_parts (
    contract_id uuid not null,
    file_id uuid not null,
    part integer not null,
    sha256 bytea not null,
    stored boolean not null,
    primary key (contract_id, file_id, part),
    foreign key (contract_id, file_id) references files on delete cascade
  );
`;
