export const feedMigration = `
  create sequence feed_position;

  create table feed (
    user_id uuid not null references users on delete cascade,
    topic text not null,
    subject_id uuid not null,
    revision integer not null,
    lost boolean not null,
    position bigint,
    primary key (user_id, topic, subject_id)
  );
  create index on feed (user_id, position);
`;
