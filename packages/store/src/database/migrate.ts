import { Refusal } from "@daybook/core";
import MIGRATIONS from "../migrations/scripts.json";
import { inTransaction, type Driver } from "./driver";

// Smaller pages make a bulk write slow in a browser, and larger ones make every commit flush more.
const BEFORE_READING = "pragma page_size = 8192; pragma cache_size = -65536; pragma temp_store = memory";
// The store empties the log between writes, so SQLite does it inside a commit only once the log holds 64 MB.
const BEFORE_WRITING = `pragma journal_mode = wal; pragma synchronous = full;
  pragma wal_autocheckpoint = 8192; pragma journal_size_limit = 4194304`;

/** Brings the database to this release's format, all or nothing. A newer format is refused untouched. */
export async function migrate(driver: Driver, migrations: readonly string[] = MIGRATIONS): Promise<void> {
  await driver.exec(BEFORE_READING);
  const version = Number((await driver.select("select user_version from pragma_user_version", []))[0]![0]);
  if (version > migrations.length) throw new Refusal("newerDatabase");
  await driver.exec(BEFORE_WRITING);
  if (version === migrations.length) return;
  await inTransaction(driver, () =>
    driver.exec(`${migrations.slice(version).join(";\n")};\npragma user_version = ${migrations.length}`),
  );
}
