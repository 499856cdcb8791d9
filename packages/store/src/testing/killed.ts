import { newId } from "@daybook/core";
import { TODAY } from ".";
import { listBooks, listRecords, openStore, saveEntry } from "..";
import { migrate } from "../database/migrate";
import MIGRATIONS from "../migrations/scripts.json";
import { nodeDriver } from "../node";

// Runs one task on a database, and dies without warning before the given step. Prints how many steps it ran.
const [task, file, fatal] = process.argv.slice(2);
const driver = nodeDriver(file);
let steps = -Infinity;
function run(statement, params) {
  if (++steps === Number(fatal)) process.kill(process.pid, "SIGKILL");
  return driver.run(statement, params);
}
const store = await openStore({ ...driver, run }, { userId: "u1" });
// A small cache makes SQLite write to the disk before the commit, as a large change does on a phone.
await driver.exec("pragma cache_size = 1");
const [book] = await store.read(listBooks);
const [party] = await store.read((db) => listRecords(db, "party", book.id));
steps = 0;

const TASKS = {
  save: () =>
    store.write((w) =>
      saveEntry(w, {
        id: newId(),
        bookId: book.id,
        partyId: party.id,
        direction: "got",
        amountMinor: 30,
        date: TODAY,
      }),
    ),
  migration: () =>
    migrate({ ...driver, run }, [
      ...MIGRATIONS,
      "alter table parties add later text; update transactions set note = 'moved'",
    ]),
};
await TASKS[task]();
console.log(steps);
