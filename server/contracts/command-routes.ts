import type { Endpoint } from '@giaplai/core/api/endpoint';
import type { Command, DeviceCommandName } from '@giaplai/core/contracts/commands';
import { commandEndpoints } from '@giaplai/core/contracts/endpoints';
import { stateSeenBy } from '@giaplai/core/contracts/readers';
import type { contractStateSchema } from '@giaplai/core/contracts/state';
import type { idSchema } from '@giaplai/core/fields';
import { limits } from '@giaplai/core/limits';
import type { z } from 'zod';
import { route, type Route } from '../http/route';
import { applyCommand } from './apply-command';
import { readContract } from './read';

type CommandEndpoint = Endpoint<
  z.ZodObject<{ contractId: typeof idSchema }>,
  typeof contractStateSchema
>;

/** The rules know a repeat of these by its own ids, even if the server died before it answered. */
const recognisedByRules = new Set<DeviceCommandName>([
  'saveDraft',
  'propose',
  'approve',
  'comment',
  'actForOrganisation',
  'shareKeys',
  'createLink',
  'grantCourtAccess',
]);

function commandRoute(type: DeviceCommandName): Route {
  return route<CommandEndpoint>(
    commandEndpoints[type],
    async ({ services, user, input: { contractId, ...input } }) => {
      const command = { ...input, type } as Command;
      return stateSeenBy(await applyCommand(services, { contractId, command, actor: user }), user);
    },
    {
      maxBodyBytes: type === 'saveDraft' ? 2 * limits.writtenBodyBytes : undefined,
      onRepeat: recognisedByRules.has(type)
        ? 'run'
        : ({ services, user, input }) => readContract(services, user, input.contractId),
    },
  );
}

export const commandRoutes = (Object.keys(commandEndpoints) as DeviceCommandName[]).map(
  commandRoute,
);
