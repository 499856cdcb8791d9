import { openFile, readImport } from "@daybook/documents/import";
import { restoreBackup } from "@daybook/store/backup";
import { saveImport } from "@daybook/store/import";
import { TODAY } from "@daybook/store/testing";
import { readFileSync } from "node:fs";
import { doomed } from "../../packages/store/src/testing/doomed";

await doomed(async ({ store, book, task: file }) => {
  const bytes = readFileSync(file);
  if (!file.endsWith(".csv")) return store.write((writer) => restoreBackup(writer, bytes));
  const { rows } = readImport(await openFile(bytes), { currency: book.currency, today: TODAY });
  await store.write((writer) => saveImport(writer, book, rows, { onProgress: () => {} }));
});
