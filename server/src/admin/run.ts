import { existsSync } from "node:fs";
import type { Server, Socket } from "node:net";
import { join } from "node:path";
import { createInterface } from "node:readline";
import { text } from "node:stream/consumers";
import { buildApp } from "../app";
import { SetupError, type Database } from "../db/database";
import { openEmbedded } from "../db/embedded";
import { claimFolder } from "../db/lock";
import { openPostgres } from "../db/postgres";
import type { Settings } from "../settings";
import { runCommand, type Command } from "./commands";

/** What to print for a failure. The system's own messages name the file or address, and need no stack. */
export const explain = (error: unknown): string =>
  error instanceof SetupError || (error instanceof Error && "syscall" in error)
    ? error.message
    : String((error as Error).stack ?? error);

/** The embedded database has room for one process, so the one that has it carries out the others' commands. */
function takeCommands(lock: Server, opening: Promise<Database>, dataFolder: string): void {
  lock.on("connection", (socket) => {
    const lines = createInterface({ input: socket }).on("error", () => socket.destroy());
    lines.once("line", (line) => {
      void opening
        .then(async ({ db }) => ({ done: await runCommand(db, JSON.parse(line) as Command, dataFolder) }))
        .catch((error: unknown) => ({ failed: explain(error) }))
        .then((answer) => socket.end(JSON.stringify(answer)));
    });
  });
}

/** The database, or else a line to the process that has it. */
async function open({ DATABASE_URL, DAYBOOK_DATA }: Settings): Promise<Database | Socket> {
  if (DATABASE_URL) return openPostgres(DATABASE_URL);
  const claim = await claimFolder(DAYBOOK_DATA);
  if (claim.holder) return claim.holder;
  const opening = openEmbedded(DAYBOOK_DATA);
  takeCommands(claim.lock, opening, DAYBOOK_DATA);
  const { db, close } = await opening.catch((error: unknown) => (claim.release(), Promise.reject(error)));
  return { db, close: () => close().finally(claim.release) };
}

const inUse = (settings: Settings, advice: string): SetupError =>
  new SetupError(`Another Daybook server is already using ${settings.DAYBOOK_DATA}. ${advice}`);

export async function administer(settings: Settings, command: Command): Promise<string> {
  const { DATABASE_URL, DAYBOOK_DATA } = settings;
  // A mistyped folder would otherwise be made, and its emptiness backed up.
  if (!DATABASE_URL && command.name !== "restore" && !existsSync(join(DAYBOOK_DATA, "database"))) {
    throw new SetupError(`${DAYBOOK_DATA} holds no Daybook data. Name the folder with --data.`);
  }
  const opened = await open(settings);
  if ("db" in opened) return runCommand(opened.db, command, DAYBOOK_DATA).finally(opened.close);
  if (command.name === "restore") {
    opened.destroy();
    throw inUse(settings, "Stop it before restoring.");
  }
  opened.write(`${JSON.stringify(command)}\n`);
  const { done, failed } = JSON.parse((await text(opened)) || "{}") as { done?: string; failed?: string };
  if (done === undefined) throw new SetupError(failed ?? "The server stopped before it had finished.");
  return done;
}

export async function serve(
  settings: Settings,
  web?: string,
): Promise<{ url: string; stop: () => Promise<void> }> {
  const opened = await open(settings);
  if (!("db" in opened)) {
    opened.destroy();
    throw inUse(settings, "Stop it, or name another folder with --data.");
  }
  const { DAYBOOK_PORT: port, DAYBOOK_HOST: host } = settings;
  try {
    const app = await buildApp({ db: opened.db, settings, web });
    return { url: await app.listen({ port, host }), stop: () => app.close().then(opened.close) };
  } catch (error) {
    await opened.close();
    if ((error as NodeJS.ErrnoException).code !== "EADDRINUSE") throw error;
    throw new SetupError(
      `Port ${port} is already in use. Stop what is using it, or name another with --port.\n` +
        "A browser keeps its data under the address, so another port starts empty.",
    );
  }
}
