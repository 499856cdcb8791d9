import { eq } from "drizzle-orm";
import { mkdirSync } from "node:fs";
import { join } from "node:path";
import { newCode } from "../accounts/codes";
import { setPassword, setPremium } from "../accounts/users";
import { restoreBackup, writeBackup } from "../db/backup";
import { SetupError, type Db } from "../db/database";
import { users } from "../db/schema";

/** Something that the operator asks for. A file's path is absolute, as another process may carry it out. */
export type Command =
  | { name: "backup" | "restore"; file: string }
  | { name: "reset-password"; email: string }
  | { name: "premium"; email: string; active: boolean };

async function userIdOf(db: Db, email: string): Promise<string> {
  const [user] = await db.select().from(users).where(eq(users.email, email.trim().toLowerCase()));
  if (!user) throw new SetupError(`No account has the address ${email}.`);
  return user.id;
}

/** The data that a restore replaces is kept, in case the wrong file was named. */
async function restore(db: Db, file: string, dataFolder: string): Promise<string> {
  const kept = join(dataFolder, `before-restore-${new Date().toISOString().replaceAll(":", "-")}.backup`);
  const hasData = (await db.$count(users)) > 0;
  if (hasData) {
    mkdirSync(dataFolder, { recursive: true, mode: 0o700 });
    await writeBackup(db, kept);
  }
  await restoreBackup(db, file);
  return `Restored ${file}.${hasData ? `\nThe data that it replaced is in ${kept}.` : ""}`;
}

/** Returns what to tell the operator. */
export async function runCommand(db: Db, command: Command, dataFolder: string): Promise<string> {
  switch (command.name) {
    case "backup":
      await writeBackup(db, command.file);
      return `Saved ${command.file}.`;
    case "restore":
      return restore(db, command.file, dataFolder);
    case "reset-password": {
      const password = newCode();
      await setPassword(db, await userIdOf(db, command.email), password);
      return `Every device of ${command.email} is signed out. The new password is:\n${password}`;
    }
    case "premium":
      await setPremium(db, await userIdOf(db, command.email), command.active);
      return `Premium is ${command.active ? "on" : "off"} for ${command.email}.`;
  }
}
