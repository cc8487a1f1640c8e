/** Rows that are never deleted, and the columns of each that may change once it is written. */
const keptTables: Record<string, string[]> = {
  history: [],
  versions: [],
  approvals: [],
  pins: [],
  comments: ['resolved_at'],
  signatures: ['replaced_at'],
  events: ['state', 'counter_signed_by', 'anchor_id', 'took_effect_at', 'closed_by_event_id'],
  anchors: ['status', 'tx_id', 'block_time', 'inclusion', 'queued_at'],
  grants: ['state', 'expires_at'],
};

const guard = ([table, changeable]: [string, string[]]): string => `
  create trigger never_deleted before delete or truncate on ${table}
    execute function refuse_change();
  create trigger never_rewritten before update on ${table} for each row
    when (to_jsonb(old) - '{${changeable}}'::text[] <> to_jsonb(new) - '{${changeable}}'::text[])
    execute function refuse_change();`;

/** The database itself keeps the evidence, whatever a route or a cascade may one day ask. */
export const guardsMigration = `
  create function refuse_change() returns trigger language plpgsql as $$
    begin
      raise restrict_violation using message = format('%s on %s would alter evidence', tg_op, tg_table_name);
    end $$;

  create trigger only_drafts_deleted before delete on contracts for each row
    when (old.status <> 'draft') execute function refuse_change();
  create trigger never_deleted before delete on parties execute function refuse_change();
  ${Object.entries(keptTables).map(guard).join('')}
`;
