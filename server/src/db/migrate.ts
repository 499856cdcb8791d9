import { ENTITIES, PERMISSIONS } from "@daybook/core";
import { sql } from "drizzle-orm";
import { readMigrationFiles } from "drizzle-orm/migrator";
import { fileURLToPath } from "node:url";
import { rowsOf, SetupError, type Db } from "./database";
import { permissions } from "./schema";

const MIGRATIONS = readMigrationFiles({
  migrationsFolder: fileURLToPath(new URL("./migrations", import.meta.url)),
});

/** The format of this release's data: how many migrations it has had. */
export const FORMAT = MIGRATIONS.length;

export function refuseNewer(format: number): void {
  if (format <= FORMAT) return;
  throw new SetupError("This data was written by a newer release of Daybook. It has not been changed.");
}

const permissionRows = ENTITIES.flatMap((entity) =>
  Object.entries(PERMISSIONS[entity]).flatMap(([action, requirement]) =>
    requirement.map((rights) => ({
      entity,
      action,
      needs: Object.fromEntries(rights.map((right) => [right, true])),
    })),
  ),
);

/**
 * Brings the database to this release's format, all or nothing. drizzle's own runner is not used, as it neither
 * waits for another instance that is starting nor notices a newer format.
 */
export function migrate(db: Db): Promise<void> {
  return db.transaction(async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext('daybook migrations'))`);
    await tx.execute(sql`create table if not exists migrations (number integer primary key)`);
    const done = await rowsOf(tx, sql`select number from migrations`);
    refuseNewer(done.length);
    for (const [number, migration] of [...MIGRATIONS.entries()].slice(done.length)) {
      for (const statement of migration.sql) await tx.execute(sql.raw(statement));
      await tx.execute(sql`insert into migrations values (${number})`);
    }
    await tx.delete(permissions);
    await tx.insert(permissions).values(permissionRows);
  });
}
