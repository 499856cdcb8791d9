import { defineConfig } from "vitest/config";

/** It only ends a test that hangs, so it leaves room for a busy machine. */
const testTimeout = 600_000;

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: "core",
          include: ["packages/{core,i18n}/src/**/*.test.ts"],
          setupFiles: ["packages/core/src/testing/seed.ts", "packages/core/src/testing/hermes.ts"],
          testTimeout,
        },
      },
      {
        test: {
          name: "node",
          include: [
            "packages/{store,documents}/src/**/*.test.ts",
            "scripts/**/*.test.ts",
            "tests/**/*.test.ts",
          ],
          setupFiles: ["packages/core/src/testing/seed.ts"],
          testTimeout,
          hookTimeout: testTimeout,
        },
      },
      {
        test: {
          name: "server",
          include: ["server/src/**/*.test.ts"],
          setupFiles: ["zod/compile", "packages/core/src/testing/seed.ts"],
          testTimeout,
          hookTimeout: testTimeout,
        },
      },
    ],
  },
});
