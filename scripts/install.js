// Plain JavaScript on Node's own modules, since it runs before anything is installed.
import { spawnSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { join } from "node:path";
import { fileURLToPath } from "node:url";

export const ROOT = fileURLToPath(new URL("..", import.meta.url));

/** Runs a step with its output on stderr, which leaves stdout to the command that was asked for. */
export function step(title, command, args, options = {}) {
  console.error(`\n${title}`);
  const { status, error } = spawnSync(command, args, { cwd: ROOT, stdio: ["ignore", 2, 2], ...options });
  if (status === 0) return;
  console.error(`\nThis step failed: ${title}`, error?.message ?? "");
  process.exit(status ?? 1);
}

const packagesOf = (lockFile) => JSON.parse(readFileSync(join(ROOT, lockFile), "utf8")).packages;

function isInstalled() {
  // npm writes this file last, so an install that was cut short lacks it.
  const record = "node_modules/.package-lock.json";
  if (!existsSync(join(ROOT, record))) return false;
  const installed = packagesOf(record);
  return Object.entries(packagesOf("package-lock.json")).every(
    ([path, wanted]) =>
      !path.includes("node_modules/") ||
      wanted.extraneous ||
      wanted.optional ||
      (path in installed && installed[path].version === wanted.version),
  );
}

function npm(title, args) {
  // An outer `npm install --global`, `npm pack --dry-run` or `npm run -s` would otherwise pass its flag on.
  const flags = ["--global=false", "--dry-run=false", "--loglevel=error"];
  step(title, "npm", [...args, ...flags], { shell: process.platform === "win32" });
}

/** Runs no install script: only SQLite for Node needs one, it can take minutes, and the app runs without it. */
export function installIfNeeded() {
  if (isInstalled()) return;
  npm("Installing packages. This takes a minute or so.", [
    "ci",
    "--include=dev",
    "--ignore-scripts",
    "--no-audit",
  ]);
}

/** The tests, the scripts and the benchmark run the app's store on it. */
function buildSqliteIfNeeded() {
  try {
    const Database = createRequire(join(ROOT, "packages/store/"))("better-sqlite3");
    new Database(":memory:").close();
  } catch {
    npm("Setting up SQLite for Node. If it has to be compiled, this takes a few minutes.", [
      "rebuild",
      "better-sqlite3",
    ]);
  }
}

if (process.argv[1] === fileURLToPath(import.meta.url)) {
  installIfNeeded();
  if (!process.argv.includes("--app-only")) buildSqliteIfNeeded();
}
