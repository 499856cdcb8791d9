import { existsSync } from "node:fs";
import { join } from "node:path";
import { buildIfNeeded } from "./build.js";
import { ROOT } from "./install.js";

// npm passes a signal on to its shell only, and some shells die without passing it further.
const shell = process.ppid;
if (process.env.npm_lifecycle_event) {
  setInterval(() => process.ppid === shell || process.kill(process.pid, "SIGTERM"), 200).unref();
}

await buildIfNeeded();

// A checkout keeps its settings and data in itself. Paths in the arguments start where the user stood.
if (existsSync(join(ROOT, ".env"))) process.loadEnvFile(join(ROOT, ".env"));
process.env.DAYBOOK_DATA ||= join(ROOT, "data");
process.chdir(process.env.INIT_CWD ?? ".");
await import("../dist/server/cli.js");
