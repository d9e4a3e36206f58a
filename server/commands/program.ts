import { Quality, Refusal } from '@tryon/contract';
import { Command, Option } from 'commander';
import { description, version } from '../../package.json';
import type { EngineSource } from './runtime';

/** The `tryon` command. Each action imports its own code, so that none waits for what the others need. */
export async function runProgram(source: EngineSource): Promise<void> {
  const program = new Command('tryon').description(description).version(version);
  const runtime = (): Promise<typeof import('./runtime')> => import('./runtime');

  program
    .command('dress')
    .description('put garments on a photo, with no account or server')
    .argument('<person>', 'a photo of one person')
    .argument('<garment...>', 'pictures of 1 to 4 garments')
    .requiredOption('--out <file>', 'the result: .jpg, .png or .webp')
    .addOption(new Option('--quality <quality>').choices(Quality.options).default('fast'))
    .action(async (person, garments, options) => (await import('./dress')).dress(source, person, garments, options));

  program
    .command('serve')
    .description('serve the API and the web app, and work on try-ons')
    .option('--no-worker', 'leave try-ons to `tryon worker` processes')
    .action(async ({ worker }) => {
      if (!worker) requireSharedDatabase('--no-worker');
      await (
        await runtime()
      ).withRuntime(source, 'owner', async () => {
        const { serve } = await import('./serve');
        return (context) => serve(context, worker);
      });
    });

  program
    .command('worker')
    .description('work on try-ons from the database at DATABASE_URL')
    .action(async () => {
      requireSharedDatabase('A separate worker');
      await (await runtime()).withRuntime(source, 'owner', async () => (await import('./serve')).work);
    });

  program
    .command('import')
    .description("make a store's products in Finder those of its feed")
    .argument('<feed>', 'a file or URL: Google Merchant, Meta, Awin, Shopify or WooCommerce')
    .requiredOption('--store <name>', 'the name that shoppers see')
    .option('--currency <code>', 'for a feed that names none')
    .option('--shop-url <url>', 'for Shopify and WooCommerce exports, which have no links')
    .action(async (feed, options) => (await import('../catalogue/command')).importCommand(source, feed, options));

  program
    .command('credits')
    .description("add credits to an account's balance, or take them with a negative amount")
    .argument('<email>')
    .argument('<amount>')
    .action(async (email, amount) => (await import('./credits')).credits(email, amount));

  program
    .command('download')
    .description('download and prepare the model now, instead of at first use')
    .action(async () => {
      const { MODELS_DIR } = (await import('../settings')).readSettings(process.env);
      await source.prepare(MODELS_DIR);
      await source.load(MODELS_DIR);
    });

  await program.parseAsync().catch((error: Error) => {
    console.error(error instanceof Refusal ? `${error.code}: ${error.message}` : error.message);
    if (error instanceof Refusal && error.code === 'unavailable') console.error(String(error.cause));
    process.exit(1);
  });
}

function requireSharedDatabase(what: string): void {
  if (!process.env.DATABASE_URL)
    throw new Error(`${what} needs DATABASE_URL: the embedded database serves one process.`);
}
