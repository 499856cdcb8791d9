import { openFile, readImport } from "@daybook/documents/import";
import { listBooks } from "@daybook/store";
import { restoreBackup } from "@daybook/store/backup";
import { saveImport } from "@daybook/store/import";
import { nodeDriver } from "@daybook/store/node";
import { openStore } from "@daybook/store";
import { TODAY } from "@daybook/store/testing";
import { readFileSync } from "node:fs";

// Imports or restores a file, and dies without warning before the given statement. Prints how many it ran.
const [database, file, fatal] = process.argv.slice(2);
const driver = nodeDriver(database);
let statements = 0;
const run = (statement, params) => {
  if (++statements === Number(fatal)) process.kill(process.pid, "SIGKILL");
  return driver.run(statement, params);
};
const store = await openStore({ ...driver, run }, { userId: "u1" });
// A small cache makes SQLite write to the disk before the commit, as a large import does on a phone.
await driver.exec("pragma cache_size = 10");
statements = 0;

const bytes = readFileSync(file);
if (file.endsWith(".csv")) {
  const [book] = await store.read(listBooks);
  const { rows } = readImport(await openFile(bytes), { currency: book.currency, today: TODAY });
  await store.write((writer) => saveImport(writer, book, rows, { onProgress: () => {} }));
} else {
  await store.write((writer) => restoreBackup(writer, bytes));
}
console.log(statements);
