import { defineConfig } from "@playwright/test";
import { mkdtempSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { chromiumPath, PHONE } from "./e2e/support/browser";

const port = process.env.E2E_PORT ?? "4871";
const baseURL = `http://127.0.0.1:${port}`;
process.env.E2E_DATA ??= mkdtempSync(join(tmpdir(), "daybook-e2e-"));

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // These only end a test that has failed, so they leave room for a busy machine and for the 15 s between syncs.
  timeout: 900_000,
  expect: { timeout: 60_000 },
  reporter: "list",
  use: {
    ...PHONE,
    baseURL,
    actionTimeout: 60_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: chromiumPath() },
  },
  webServer: {
    command: `node dist/server/cli.js --port ${port} --data "${process.env.E2E_DATA}"`,
    url: `${baseURL}/health`,
    timeout: 300_000,
  },
});
