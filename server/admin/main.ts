import { isRefusal } from '@giaplai/core/errors/refusal';
import { migrate } from '../database/migrate';
import { realServices } from '../real-services';
import { readSettings } from '../settings';
import { exitOnError, SetupError } from '../setup-error';
import { subjects } from '../subjects';
import { parseCommand, usage } from './arguments';

async function main(args: string[]): Promise<string> {
  const commands = subjects.flatMap((subject) => subject.adminCommands ?? []);
  if (args.length === 0 || args.includes('--help')) return usage(commands);

  const { command, options } = parseCommand(commands, args);
  if ('runOffline' in command) return command.runOffline(options);
  const services = await realServices(readSettings(process.env));
  try {
    await migrate(services);
    return await command.run(services, options);
  } catch (error) {
    throw isRefusal(error) ? new SetupError(error.message) : error;
  } finally {
    await services.pool.end();
  }
}

main(process.argv.slice(2)).then(console.log, exitOnError);
