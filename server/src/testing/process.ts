import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdirSync, mkdtempSync, rmSync } from "node:fs";
import { join } from "node:path";
import { buildServer } from "../../../scripts/build.js";
import { ROOT } from "../../../scripts/install.js";

/** The `daybook` command as it is shipped, built afresh. `close` ends every process that it started. */
export async function buildCommand() {
  // Under node_modules, from where the bundle finds PGlite.
  mkdirSync(join(ROOT, "node_modules/.cache"), { recursive: true });
  const folder = mkdtempSync(join(ROOT, "node_modules/.cache/daybook-"));
  await buildServer(folder);
  const children = new Set();

  function launch(args, environment = {}) {
    const { PATH, TMPDIR, SystemRoot } = process.env;
    // A home of its own, so that a test which names no data folder cannot reach the developer's.
    const env = { PATH, TMPDIR, SystemRoot, HOME: folder, USERPROFILE: folder, ...environment };
    const child = spawn(process.execPath, [join(folder, "cli.js"), ...args], { env });
    let output = "";
    for (const stream of [child.stdout, child.stderr]) stream.on("data", (text) => (output += text));
    const ended = once(child, "close").then(([code]) => (children.delete(stop), { code, output }));
    const stop = (signal = "SIGTERM") => (child.kill(signal), ended);
    children.add(stop);
    return { child, ended, stop, output: () => output };
  }

  return {
    launch,
    run: (args, environment = {}) => launch(args, environment).ended,
    /** Resolves once it is listening. */
    serve(args, environment = {}) {
      const { child, ended, stop, output } = launch(["--port", "0", ...args], environment);
      return new Promise((resolve, reject) => {
        child.stdout.on("data", () => {
          const url = /is at (\S+)\n/.exec(output())?.[1];
          if (url) resolve({ url, stop, output, pid: child.pid });
        });
        ended.then(({ output }) => reject(new Error(output)));
      });
    },
    async close() {
      await Promise.all([...children].map((stop) => stop("SIGKILL")));
      rmSync(folder, { recursive: true, force: true });
    },
  };
}

/** Gives a server on the network the shape in which `client` calls an app. */
export const overHttp = (base) => ({
  async inject({ method, url, payload, headers }) {
    const body = payload && JSON.stringify(payload);
    const response = await fetch(base + url, {
      method,
      body,
      headers: { ...headers, "content-type": "application/json" },
    });
    const json = await response.json();
    return { statusCode: response.status, json: () => json };
  },
});
