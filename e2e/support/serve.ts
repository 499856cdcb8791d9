import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

/** The built server on a free port, with a data folder that goes when it stops. */
export async function serveBuild() {
  const data = mkdtempSync(join(tmpdir(), "daybook-served-"));
  const server = spawn(process.execPath, ["dist/server/cli.js", "--port", "0", "--data", data], {
    stdio: ["ignore", "pipe", "inherit"],
  });
  process.once("exit", () => server.kill());
  let url;
  while (!url) url = /http:\/\/[\d.:]+/.exec(await once(server.stdout, "data"))?.[0];
  server.stdout.resume();
  async function stop() {
    server.kill();
    await once(server, "exit");
    rmSync(data, { recursive: true });
  }
  return { url, stop };
}
