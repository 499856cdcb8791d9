import { Refusal } from "@daybook/core";
import MIGRATIONS from "../migrations/scripts.json";
import { inTransaction, PAGE_BYTES, type Driver } from "./driver";

const MEGABYTE = 2 ** 20;

/** The store empties the log between writes, so SQLite does that inside a commit only when the log is this long. */
const LONGEST_LOG = 96 * MEGABYTE;

/** Brings the database to this release's format, all or nothing. A newer format is refused untouched. */
export async function migrate(driver: Driver, migrations: readonly string[] = MIGRATIONS): Promise<void> {
  const { pageSize = PAGE_BYTES.native } = driver;
  await driver.exec(`pragma page_size = ${pageSize}; pragma cache_size = -65536; pragma temp_store = memory`);
  const version = Number((await driver.select("select user_version from pragma_user_version", []))[0]![0]);
  if (version > migrations.length) throw new Refusal("newerDatabase");
  await driver.exec(`pragma journal_mode = wal; pragma synchronous = full;
    pragma wal_autocheckpoint = ${LONGEST_LOG / pageSize}; pragma journal_size_limit = ${4 * MEGABYTE}`);
  if (version === migrations.length) return;
  await inTransaction(driver, () =>
    driver.exec(`${migrations.slice(version).join(";\n")};\npragma user_version = ${migrations.length}`),
  );
}
