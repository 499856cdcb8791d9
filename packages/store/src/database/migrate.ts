import { Refusal } from "@daybook/core";
import MIGRATIONS from "../migrations/scripts.json";
import { inTransaction, type Driver } from "./driver";

const BEFORE_READING = "pragma page_size = 4096; pragma cache_size = -65536; pragma temp_store = memory";
const BEFORE_WRITING =
  "pragma journal_mode = wal; pragma synchronous = full; pragma journal_size_limit = 16777216";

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
