// Gathers drizzle-kit's SQL files into one module, which Metro and Node can both import.
import { readdirSync, readFileSync, writeFileSync } from "node:fs";

/** A table with a key of several columns is stored in that key's order, which drizzle-kit has no way to say. */
const inKeyOrder = (script) => script.replace(/(PRIMARY KEY\([^)]+\)\n\));/g, "$1 WITHOUT ROWID;");

const folder = new URL("./src/migrations/", import.meta.url);
const scripts = readdirSync(folder)
  .filter((file) => file.endsWith(".sql"))
  .sort()
  .map((file) => inKeyOrder(readFileSync(new URL(file, folder), "utf8")));
writeFileSync(new URL("scripts.json", folder), `${JSON.stringify(scripts, null, 2)}\n`);
