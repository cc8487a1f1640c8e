export const makersMigration = `
  alter table api_keys add made_by uuid references users;
  alter table webhooks add made_by uuid references users;
`;
