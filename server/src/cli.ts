#!/usr/bin/env node
// First, since it compiles only the schemas that are made after it.
import "zod/compile";
import { existsSync } from "node:fs";
import { resolve } from "node:path";
import { fileURLToPath } from "node:url";
import { parseArgs } from "node:util";
import { version } from "../package.json";
import type { Command } from "./admin/commands";
import { administer, explain, serve } from "./admin/run";
import { SetupError } from "./db/database";
import { readSettings } from "./settings";

const USAGE = `Usage: daybook [command] [options]

Commands:
  (none)                  serve the app and the API
  backup FILE             save all of the server's data, also while it runs
  restore FILE            replace all of the server's data with a backup's
  reset-password EMAIL    give an account a new password, and print it
  premium EMAIL on|off    set an account's Premium

Options:
  --port N      default 4870
  --host H      default 127.0.0.1
  --data DIR    the data folder: ~/.daybook, or data/ in a checkout
  --web DIR     serve this browser build instead of the bundled one
  --version
  --help`;

function readArguments() {
  const [text, flag] = [{ type: "string" }, { type: "boolean" }] as const;
  const options = {
    port: text,
    host: text,
    data: text,
    web: text,
    version: flag,
    help: { ...flag, short: "h" },
  };
  try {
    return parseArgs({ options, allowPositionals: true });
  } catch (error) {
    throw new SetupError(`${(error as Error).message}\n\n${USAGE}`);
  }
}

function commandOf([name, subject, ...rest]: string[]): Command {
  if (subject && rest.length === 0) {
    if (name === "backup" || name === "restore") return { name, file: resolve(subject) };
    if (name === "reset-password") return { name, email: subject };
  }
  if (name === "premium" && subject && /^(on|off)$/.test(rest.join())) {
    return { name, email: subject, active: rest[0] === "on" };
  }
  throw new SetupError(USAGE);
}

async function main(): Promise<void> {
  const { values, positionals } = readArguments();
  if (values.help || values.version) return console.log(values.help ? USAGE : version);
  const { env } = process;
  const settings = readSettings({
    ...env,
    DAYBOOK_PORT: values.port ?? env.DAYBOOK_PORT,
    DAYBOOK_HOST: values.host ?? env.DAYBOOK_HOST,
    DAYBOOK_DATA: values.data ?? env.DAYBOOK_DATA,
  });
  if (positionals.length > 0) return console.log(await administer(settings, commandOf(positionals)));

  const web = resolve(values.web ?? fileURLToPath(new URL("../web", import.meta.url)));
  const hasApp = existsSync(web);
  if (values.web && !hasApp) throw new SetupError(`There is no browser build in ${web}.`);
  console.log("\nStarting the server.");
  const { url, stop } = await serve(settings, hasApp ? web : undefined);
  let stopping: Promise<void> | undefined;
  // Ctrl-C under npm arrives twice: from the terminal, and passed on by npm.
  for (const signal of ["SIGINT", "SIGTERM"])
    process.on(signal, () => (stopping ??= stop().then(() => process.exit(0))));
  console.log(`Daybook${hasApp ? "" : "'s API"} is at ${url}`);
  console.log(
    `Accounts and synced books are in ${settings.DATABASE_URL ? "PostgreSQL" : settings.DAYBOOK_DATA}.`,
  );
}

await main().catch((error: unknown) => {
  console.error(explain(error));
  process.exit(1);
});
