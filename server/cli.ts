import { Command, InvalidOptionArgumentError, Option } from 'commander';
import { config as loadEnvFile } from 'dotenv';

import { description, name, version } from '../package.json';
import { openBackend, type Backend } from './backend';
import { publish } from './commands/publish';
import { render } from './commands/render';
import { serve } from './commands/serve';
import { unpublish } from './commands/unpublish';
import { messageOf } from './errors';
import { ENSEMBLES, OCCASIONS } from './originals/scoreHeader';
import type { TrackDetails } from './services/originals';
import { describeSettings, readSettings } from './settings';

async function withBackend(command: (backend: Backend) => Promise<void>): Promise<void> {
  loadEnvFile({ quiet: true });
  const backend = await openBackend(readSettings(process.env));
  try {
    await command(backend);
  } finally {
    await backend.close();
  }
}

function parsePeak(text: string): number {
  if (!/^[+-]?\d+(\.\d+)?$/.test(text)) throw new InvalidOptionArgumentError('Give a number, such as -1.5.');
  return Number(text);
}

const parseText = (text: string): string => text.normalize().trim();

const program = new Command(name)
  .description(description)
  .version(version)
  .addHelpText('after', `\nSettings, from the environment or a .env file:\n${describeSettings()}`);

program
  .command('serve', { isDefault: true })
  .description('serve the app and its backend (the default)')
  // A mistyped command arrives here as an argument.
  .allowExcessArguments()
  .action(async (_options, { args }: Command) => {
    if (args.length > 0) throw new Error(`There is no command "${args[0]}". See ${name} --help.`);
    return withBackend(serve);
  });

program
  .command('render')
  .description('render the built-in Originals ahead of their first download')
  .argument('[ids...]', 'only these tracks')
  .action((ids: string[]) => withBackend((backend) => render(backend, ids)));

program
  .command('publish')
  .description('add a track to the Originals')
  .argument('<file>', 'an MP3, M4A, WAV or AIFF file of up to 100 MB')
  .option('--title <text>', "instead of the file's tag or name", parseText)
  .option('--composer <text>', "instead of the file's tag", parseText)
  .option('--keywords <text>', 'what else people may search for it by', parseText)
  .addOption(new Option('--occasion <name>', 'when it suits').choices([...OCCASIONS]))
  .addOption(new Option('--ensemble <name>', 'what plays it').choices([...ENSEMBLES]))
  .option('--peak-dbfs <number>', 'its loudness value', parsePeak)
  .action((file: string, details: Partial<TrackDetails>) =>
    withBackend((backend) => publish(backend, file, details)),
  );

program
  .command('unpublish')
  .description('withdraw a published track from the Originals')
  .argument('<track>', 'its id or title')
  .action((track: string) => withBackend((backend) => unpublish(backend, track)));

program.parseAsync().catch((error: unknown) => {
  console.error(messageOf(error));
  process.exitCode = 1;
});
