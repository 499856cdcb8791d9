import { spawnSync } from "node:child_process";
import { listBooks, openStore } from "..";
import { nodeDriver } from "../node";

/** Runs a script that calls `doomed` in a process of its own, which dies before statement `fatal`, if any. */
export const runUntil = (script, task, database, fatal) =>
  spawnSync(process.execPath, ["--import", "tsx", script, task, database, String(fatal)], {
    encoding: "utf8",
  });

/** Gives `work` the database and the task that `runUntil` named. Prints how many statements it ran, if it lives. */
export async function doomed(work) {
  const [task, database, fatal] = process.argv.slice(2);
  const real = nodeDriver(database);
  let statements = -Infinity;
  function run(statement, params) {
    if (++statements === Number(fatal)) process.kill(process.pid, "SIGKILL");
    return real.run(statement, params);
  }
  const driver = { ...real, run };
  const store = await openStore(driver, { userId: "u1" });
  const [book] = await store.read(listBooks);
  // A small cache makes SQLite write to the disk before the commit, as a large change does on a phone.
  await real.exec("pragma cache_size = 1");
  statements = 0;
  await work({ store, driver, book, task });
  console.log(statements);
}
