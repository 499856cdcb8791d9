// Gathers drizzle-kit's SQL files into one module, which Metro and Node can both import.
import { readdirSync, readFileSync, writeFileSync } from "node:fs";

const folder = new URL("./src/migrations/", import.meta.url);
const scripts = readdirSync(folder)
  .filter((file) => file.endsWith(".sql"))
  .sort()
  .map((file) => readFileSync(new URL(file, folder), "utf8"));
writeFileSync(new URL("scripts.json", folder), `${JSON.stringify(scripts, null, 2)}\n`);
