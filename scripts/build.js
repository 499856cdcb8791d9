import { createHash } from "node:crypto";
import { cpSync, existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from "node:fs";
import { readFile, writeFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { basename, join, sep } from "node:path";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";
import zlib from "node:zlib";
import { installIfNeeded, ROOT, step } from "./install.js";

const NOT_SOURCE = /^(\..*|node_modules|dist|testing|ios|android|.*\.test\.tsx?|.*\.tsbuildinfo)$/;

/** Every file under `path`, which may itself be a file. */
function filesIn(path, skipped) {
  if (/\.\w+$/.test(path)) return [path];
  return readdirSync(path, { withFileTypes: true })
    .filter((entry) => !skipped?.test(entry.name))
    .flatMap((entry) => {
      const child = join(path, entry.name);
      return entry.isDirectory() ? filesIn(`${child}/`, skipped) : [child];
    });
}

function fingerprintOf(sources) {
  const hash = createHash("sha256");
  for (const source of [...sources, "package-lock.json", "scripts/build.js"]) {
    for (const file of filesIn(join(ROOT, source), NOT_SOURCE).sort()) {
      hash.update(file.slice(ROOT.length)).update(readFileSync(file));
    }
  }
  return hash.digest("hex");
}

export async function buildServer(out) {
  const { build } = await import("esbuild");
  await build({
    entryPoints: [join(ROOT, "server/src/cli.ts")],
    outfile: join(out, "cli.js"),
    bundle: true,
    platform: "node",
    format: "esm",
    target: "node20",
    // PGlite finds its WebAssembly beside its own files.
    external: ["@electric-sql/pglite", "pg-native"],
    banner: {
      js: 'import { createRequire as requireFrom } from "node:module"; const require = requireFrom(import.meta.url);',
    },
  });
  cpSync(join(ROOT, "server/src/db/migrations"), join(out, "migrations"), { recursive: true });
}

async function compress(file, page) {
  const bytes = await readFile(file);
  // The best quality is slow, so it is kept for the code that the first load waits for.
  const quality = page.includes(basename(file)) || /worker-|\.wasm$/.test(basename(file)) ? 11 : 6;
  const params = { [zlib.constants.BROTLI_PARAM_QUALITY]: quality };
  await writeFile(`${file}.br`, await promisify(zlib.brotliCompress)(bytes, { params }));
  await writeFile(`${file}.gz`, await promisify(zlib.gzip)(bytes));
}

/** Tells the service worker each file's address and size. A new list is also how a browser learns of a new build. */
function listFilesForOffline(out) {
  const worker = join(out, "service-worker.js");
  const sizes = filesIn(`${out}/`)
    .filter((file) => file !== worker && file !== join(out, "metadata.json"))
    .map((file) => [file.slice(out.length).replaceAll(sep, "/"), statSync(file).size]);
  writeFileSync(
    worker,
    `const FILES = ${JSON.stringify(Object.fromEntries(sizes))};\n${readFileSync(worker, "utf8")}`,
  );
}

async function buildWeb(out) {
  const mobile = join(ROOT, "mobile/");
  const expo = createRequire(mobile).resolve("expo/bin/cli");
  step(
    "Building the app for the browser. This takes a minute or two.",
    process.execPath,
    [expo, "export", "--platform", "web", "--output-dir", out],
    { cwd: mobile, env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" } },
  );
  listFilesForOffline(out);
  console.error("\nCompressing it.");
  const compressible = filesIn(`${out}/`).filter((file) => /\.(js|css|html|json|svg|wasm|ttf)$/.test(file));
  const page = readFileSync(join(out, "index.html"), "utf8");
  await Promise.all(compressible.map((file) => compress(file, page)));
}

const PARTS = {
  server: { build: buildServer, sources: ["server", "packages/core"] },
  web: { build: buildWeb, sources: ["mobile", "packages"] },
};

/** Builds each part of dist/ whose sources have changed since it was last built. */
export async function buildIfNeeded() {
  installIfNeeded();
  for (const [name, { build, sources }] of Object.entries(PARTS)) {
    const out = join(ROOT, "dist", name);
    const stamp = `${out}.stamp`;
    const fingerprint = fingerprintOf(sources);
    if (existsSync(out) && existsSync(stamp) && readFileSync(stamp, "utf8") === fingerprint) continue;
    for (const path of [stamp, out]) rmSync(path, { recursive: true, force: true });
    await build(out);
    writeFileSync(stamp, fingerprint);
  }
}

/** npm runs `prepare` when it packs this project, which needs a build, and after installing in it, which does not. */
function isInstallInCheckout() {
  const { npm_lifecycle_event, npm_command, npm_config_local_prefix = "", npm_config_global } = process.env;
  const isPacking = npm_command === "pack" || npm_command === "publish" || npm_config_global === "true";
  return npm_lifecycle_event === "prepare" && !isPacking && join(npm_config_local_prefix, "/") === ROOT;
}

if (process.argv[1] === fileURLToPath(import.meta.url) && !isInstallInCheckout()) await buildIfNeeded();
