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
  timeout: 180_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    ...PHONE,
    baseURL,
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: chromiumPath() },
  },
  webServer: {
    command: `node dist/server/cli.js --port ${port} --data "${process.env.E2E_DATA}"`,
    url: `${baseURL}/health`,
    timeout: 120_000,
  },
});
