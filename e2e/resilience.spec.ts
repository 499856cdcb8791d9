import { chromium } from "@playwright/test";
import { readFileSync } from "node:fs";
import { App, expect, test } from "./support/app";
import { chromiumPath, PHONE } from "./support/browser";
import { pickFile } from "./support/files";

test("the first load is at most 1.2 MB, with no spreadsheet or PDF code and no other language", async ({
  app,
  page,
}) => {
  const sizes = [];
  page.on("requestfinished", (request) =>
    sizes.push(request.sizes().then(({ responseBodySize }) => [request.url(), responseBodySize])),
  );
  await app.start();
  const files = await Promise.all(sizes);
  expect(files.reduce((sum, [, size]) => sum + size, 0)).toBeLessThanOrEqual(1_200_000);

  const scripts = files
    .filter(([url]) => url.endsWith(".js"))
    .map(([url]) => readFileSync(`dist/web${new URL(url).pathname}`, "utf8"));
  for (const sign of ["sheet_to_json", "FontDescriptor", "Guthaben", "Cancelar"])
    expect(scripts.join().includes(sign), sign).toBe(false);
});

test.describe("after one visit", () => {
  test.use({ serviceWorkers: "allow" });

  test("the app can be installed, and opens and makes a statement with no network", async ({
    app,
    page,
    context,
  }) => {
    await app.startWithSamples();
    await page.waitForFunction(() => navigator.serviceWorker.controller, null, { timeout: 120_000 });
    const { installabilityErrors } = await (
      await context.newCDPSession(page)
    ).send("Page.getInstallabilityErrors");
    expect(installabilityErrors.filter(({ errorId }) => errorId !== "in-incognito")).toEqual([]);

    await context.setOffline(true);
    await page.goto("/parties");
    await app.row("Hotel Miramar").click();
    await app.tap("Share statement PDF");
    await app.text("Statement of account").waitFor();
    const { path } = await app.download(() => app.tap("Share statement PDF"));
    expect(readFileSync(path, "latin1")).toMatch(/^%PDF[^]*%%EOF\s*$/);
  });
});

/** A browser whose storage is on disk, and so outlives it. */
async function launch(baseURL, folder) {
  const context = await chromium.launchPersistentContext(folder, {
    ...PHONE,
    baseURL,
    executablePath: chromiumPath(),
  });
  return { context, app: new App(context.pages()[0]) };
}

test("a crash keeps what was saved, and leaves a write under way whole or absent", async ({ baseURL }, {
  outputDir,
}) => {
  let { context, app } = await launch(baseURL, outputDir);
  await app.start();
  await app.record("Expense", "7", { category: "Food" });
  await app.more("Try with sample data");
  void (await context.newCDPSession(app.page)).send("Page.crash").catch(() => {});
  await app.page.waitForEvent("crash");
  await context.close();

  ({ context, app } = await launch(baseURL, outputDir));
  await app.page.goto("/");
  await app.switchTo("Personal");
  await expect(app.button("Expenses $7.00")).toBeVisible();
  await app.tap(/switch book$/);
  await expect(app.top.getByRole("radio").first()).toBeVisible();
  expect([1, 4]).toContain(await app.top.getByRole("radio").count());
  await context.close();
});

test("a full browser storage is named, and what was stored is intact", async ({ baseURL }, { outputDir }) => {
  const { context, app } = await launch(baseURL, outputDir);
  await app.start();
  await app.record("Expense", "7", { category: "Food" });
  const session = await context.newCDPSession(app.page);
  await session.send("Storage.overrideQuotaForOrigin", { origin: baseURL, quotaSize: 1 });
  await app.more("Try with sample data");
  await expect(app.top.getByRole("alert")).toContainText(/storage is full/);

  await session.send("Storage.overrideQuotaForOrigin", { origin: baseURL });
  await app.tab("Home");
  await app.record("Expense", "2", { category: "Food" });
  await app.page.reload();
  await expect(app.button("Expenses $9.00")).toBeVisible();
  await context.close();
});

test("scrolling a long list far down and back keeps few rows in the page, and loses none", async ({
  app,
  page,
}) => {
  test.slow();
  await app.start();
  await app.more("Import");
  const rows = Array.from({ length: 1500 }, (_, i) => `2026-01-05,-1.00,Row ${i + 1}.`);
  await pickFile(app, "Choose a file", { name: "rows.csv", content: `Date,Amount,Note\n${rows.join("\n")}` });
  await app.tap("Preview");
  await app.tap("Import 1,500 rows");
  await app.tap("See transactions");
  await app.row("Row 1500.").waitFor();

  for (const [first, last] of [
    [1500, 1],
    [1, 1500],
  ]) {
    // Like a reader, it waits for the next row to be drawn and scrolls no further, so a jump leaves it stranded.
    const { reached, most } = await page.evaluate(
      async ([first, last]) => {
        const numberOf = (row) => Number(/Row (\d+)\./.exec(row.textContent)?.[1]);
        const step = Math.sign(last - first);
        let [reached, most, movedAt] = [first - step, 0, Date.now()];
        while (reached !== last && Date.now() - movedAt < 20_000) {
          const rows = [...document.querySelectorAll("[role=button]")].filter(
            (row) => numberOf(row) && row.checkVisibility(),
          );
          const drawn = new Set(rows.map(numberOf));
          for (; drawn.has(reached + step); reached += step) movedAt = Date.now();
          most = Math.max(most, rows.length);
          rows
            .filter((row) => (reached - numberOf(row)) * step >= 0)
            .sort((a, b) => (numberOf(b) - numberOf(a)) * step)[0]
            ?.scrollIntoView({ block: "center" });
          await new Promise((resolve) => setTimeout(resolve, 30));
        }
        return { reached, most };
      },
      [first, last],
    );
    expect(reached).toBe(last);
    expect(most).toBeLessThan(60);
  }
});
