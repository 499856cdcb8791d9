import { unzipSync } from "fflate";
import { readFileSync } from "node:fs";
import { pdfPages } from "./pdf";
import { expect, test } from "./support/app";
import { pickFile } from "./support/files";

const SHARE = "Share statement PDF";

test.beforeEach(async ({ app }) => {
  await app.setDay("2026-04-02");
  await app.start();
  await app.newBusiness("Corner Bakery");
});

const sell = (app, newCustomer, amount, more = {}) =>
  app.record("Sale", amount, { newCustomer, "Amount paid": "0", Date: "2026-03-10", ...more });

async function fileFrom(app, button) {
  const { name, path } = await app.download(() => app.tap(button));
  return { name, bytes: readFileSync(path) };
}

async function openStatement(app, name) {
  await app.openParty(name);
  await app.tap(SHARE);
  await app.text("Closing balance").waitFor();
}

test("acceptance 10: a party with a balance of 250 gets a PDF that shows 250", async ({ app, page }) => {
  const fetched = [];
  page.on("request", (request) => fetched.push(request.url()));
  await sell(app, "Amina Yusuf", "250");
  await openStatement(app, "Amina Yusuf");
  expect(fetched.filter((url) => /printing|Noto/.test(url))).toEqual([]);

  const { name, bytes } = await fileFrom(app, SHARE);
  expect(name).toBe("Corner Bakery - Amina Yusuf - 2026-03-10 - 2026-04-02.pdf");
  expect(pdfPages(bytes)).toEqual([
    expect.stringMatching(/Amina Yusuf.*Amount due to Corner Bakery.*\$250\.00/),
  ]);
  expect(fetched.filter((url) => /Noto/.test(url))).toHaveLength(2);
});

/** Light and shade with grain, as a camera gives. */
function photograph(type) {
  const canvas = Object.assign(document.createElement("canvas"), { width: 900, height: 700 });
  const image = new ImageData(canvas.width, canvas.height);
  image.data.forEach((_, i) => {
    const light = Math.sin((i % 3600) / 170 + (i % 4)) * Math.cos(i / 200_000);
    image.data[i] = i % 4 === 3 ? 255 : 128 + 80 * light + 25 * Math.sin(i * i);
  });
  canvas.getContext("2d").putImageData(image, 0, 0);
  return canvas.toDataURL(type).split(",")[1];
}

for (const mimeType of ["image/jpeg", "image/png"]) {
  test(`a photograph in ${mimeType} as the logo leaves a statement under 100 KB`, async ({ app, page }) => {
    await sell(app, "Ana", "250");
    await app.more("Book settings");
    await app.row("Profile").click();
    const buffer = Buffer.from(await page.evaluate(photograph, mimeType), "base64");
    await pickFile(app, "Choose a logo", { name: "photograph", mimeType, content: buffer });
    await app.button("Remove Logo").waitFor();
    await app.save();
    await app.tap("Back");
    await openStatement(app, "Ana");
    const { bytes } = await fileFrom(app, SHARE);
    expect(bytes.includes("/Subtype /Image")).toBe(true);
    expect(bytes.length).toBeLessThan(100_000);
  });
}

test("with one sale paid and one not, the screen, the PDF and the CSV all say 25", async ({ app }) => {
  await sell(app, "Ana", "80", { "Amount paid": "80" });
  await app.record("Sale", "25", { customer: "Ana", "Amount paid": "0", Date: "2026-03-10" });
  await app.openParty("Ana");
  expect((await fileFrom(app, "Export CSV")).bytes.toString()).toContain("Ana,Closing balance,,,,,25.00,USD");
  await app.tap(SHARE);
  await expect(app.text("Amount due to Corner Bakery").locator("..")).toContainText("$25.00");
  expect(pdfPages((await fileFrom(app, SHARE)).bytes)[0]).toContain("Closing balance 25.00");
});

test("the party shows its last statement, and says when a later entry has changed that figure", async ({
  app,
}) => {
  await sell(app, "Ana", "250");
  await openStatement(app, "Ana");
  await fileFrom(app, SHARE);
  await app.tap("Back");
  await expect(app.text("The last statement, made on Apr 2, 2026, closed at $250.00.")).toBeVisible();
  await app.tap("Record payment");
  await app.fill({ Amount: "40", Date: "2026-03-20" });
  await app.save();
  await expect(app.text(/closed at \$250\.00\. A later change has made that \$210\.00/)).toBeVisible();
});

test("the choices outlast a restart, and the language stays with its party", async ({ app, page }) => {
  await sell(app, "Ana", "1250", { Note: "Rye loaves" });
  await sell(app, "Bo", "5");
  await openStatement(app, "Ana");
  await app.choose("Outstanding");
  await app.toggle("With notes");
  await app.tap("English");
  await app.pick("Deutsch");
  await expect(app.text("1.250,00").first()).toBeVisible();

  await page.reload();
  await app.button("Deutsch").waitFor();
  await expect(app.role("radio", "Outstanding")).toBeChecked();
  const [text] = pdfPages((await fileFrom(app, SHARE)).bytes);
  expect(text).toContain("1.250,00");
  expect(text).not.toContain("Rye");

  await page.goto("/");
  await app.openParty("Bo");
  await app.tap(SHARE);
  await expect(app.text("Outstanding amounts")).toBeVisible();
});

test("a period that ends before it starts is explained, and nothing can be shared", async ({ app }) => {
  await sell(app, "Ana", "250");
  await openStatement(app, "Ana");
  await app.tap("Since last settled");
  await app.pick("Custom");
  await app.fill({ From: "2026-03-20", To: "2026-03-01" });
  await expect(app.text("The period ends before it starts.")).toBeVisible();
  await expect(app.button(SHARE)).toBeDisabled();
  await app.fill({ To: "2026-03-31" });
  await expect(app.text("There were no entries in this period.")).toBeVisible();
});

test("a name in a script that the fonts lack goes to the print dialog, never into boxes", async ({
  app,
  page,
}) => {
  await page.addInitScript(() => {
    window.print = () => void (window.top.printed = document.body.textContent);
  });
  await sell(app, "김가게", "250");
  await openStatement(app, "김가게");
  await app.holdNextToast();
  await app.tap(SHARE);
  await expect.poll(() => page.evaluate(() => window.printed)).toMatch(/김가게.*250\.00/s);
  await expect(page.getByText(/Choose Save as PDF/)).toBeVisible();
});

test("month end gives one PDF, a ZIP, or one statement after another", async ({ app }) => {
  for (const [name, amount] of Object.entries({ Ana: "10", Bo: "20", Cy: "30" }))
    await sell(app, name, amount);
  await sell(app, "Settled", "5", { "Amount paid": "5" });
  await app.more("Month end");
  await app.tap("Make 3 statements");
  const onePdf = await fileFrom(app, /^One PDF/);
  expect(onePdf.name).toBe("Corner Bakery - Statements - 2026-03-01 - 2026-03-31.pdf");
  expect(pdfPages(onePdf.bytes).map((text) => text.match(/Ana|Bo|Cy|Page \d of \d/g).join())).toEqual(
    ["Ana", "Bo", "Cy"].map((name) => `${name},Page 1 of 1`),
  );

  await app.toggle(/^Bo/);
  await app.tap("Make 2 statements");
  const files = unzipSync((await fileFrom(app, "ZIP of separate PDFs")).bytes);
  expect(Object.keys(files)).toEqual(
    ["Ana", "Cy"].map((name) => `Corner Bakery - ${name} - 2026-03-01 - 2026-03-31.pdf`),
  );
  expect(pdfPages(Object.values(files)[1])[0]).toContain("Closing balance 30.00");

  await app.tap("Make 2 statements");
  await app.tap("Send one after another");
  await app.tap("Skip");
  expect((await fileFrom(app, "Send to Cy")).name).toContain("Cy");
  await app.button("Make 2 statements").waitFor();
});

test("a cancelled month end gives no file", async ({ app, page }) => {
  const downloads = [];
  page.on("download", (download) => downloads.push(download));
  const font = new Promise((held) => void page.route(/NotoSans_400Regular/, held));
  await sell(app, "Ana", "10");
  await app.more("Month end");
  await app.tap("Make 1 statement");
  await app.tap("ZIP of separate PDFs");
  const route = await font;
  await expect(app.role("progressbar", "Making statements")).toBeVisible();
  await app.tap("Cancel");
  await route.continue();
  await app.button("Make 1 statement").waitFor();
  expect(downloads).toEqual([]);
});

test("while one file is being made, the other buttons show that they take no tap", async ({ app, page }) => {
  const font = new Promise((held) => void page.route(/NotoSans_400Regular/, held));
  await sell(app, "Ana", "10");
  await openStatement(app, "Ana");
  await app.tap(SHARE);
  await expect(app.button("Export CSV")).toBeDisabled();
  await app.download(async () => (await font).continue());
  expect((await fileFrom(app, "Export CSV")).name).toMatch(/\.csv$/);
});

test("the book's balances age each party's open amounts", async ({ app }) => {
  await sell(app, "Ana", "90");
  await app.more("Balances");
  await app.text("Total").waitFor();
  expect((await fileFrom(app, "Export CSV")).bytes.toString()).toContain(
    "Ana,90.00,0.00,90.00,0.00,0.00,0.00,USD",
  );
  expect(pdfPages((await fileFrom(app, "Share PDF")).bytes)[0]).toContain("Ana – 90.00 – – – 90.00");
});

async function importLedger(app, rows) {
  await app.more("Import");
  await pickFile(app, "Choose a file", {
    name: "ledger.csv",
    content: `Date,Party,Gave,Got\n${rows.join("\n")}`,
  });
  await app.tap("Preview");
  await app.tap(`Import ${rows.length} rows`);
  await app.button("Import another file").waitFor();
  await app.tap("Back");
}

async function scrollDownTo(app, text) {
  await app.page.mouse.move(200, 400);
  await expect.poll(async () => (await app.page.mouse.wheel(0, 20_000), app.text(text).count())).toBe(1);
}

test("the balances of many parties are whole in the file, and in the preview as it is scrolled", async ({
  app,
}) => {
  const rows = Array.from({ length: 100 }, (_, i) => `2026-01-05,Party ${100 + i},10,`);
  await importLedger(app, [...rows, "2026-04-01,Party 199,,4"]);
  await app.more("Balances");
  await app.text("$996.00").waitFor();
  await app.tap("Today");
  await app.choose("End of last month");
  await app.text("$1,000.00").waitFor();
  expect((await fileFrom(app, "Export CSV")).bytes.toString()).toContain("Party 199,10.00");
  await scrollDownTo(app, "Total");
  await expect(app.text("Party 199")).toBeVisible();
  await expect(app.text("1,000.00")).toHaveCount(2);
});

test("a long statement is whole in the file, and in the preview as it is scrolled", async ({ app }) => {
  const days = Array.from({ length: 80 }, (_, i) =>
    new Date(Date.UTC(2026, 0, 1 + i)).toISOString().slice(0, 10),
  );
  await importLedger(
    app,
    days.map((day) => `${day},Ana,10,`),
  );
  await app.openParty("Ana");
  await app.tap(SHARE);
  await app.text("Amount due to Corner Bakery").waitFor();
  expect((await fileFrom(app, "Export CSV")).bytes.toString()).toMatch(/2026-03-21.*800\.00/);
  await scrollDownTo(app, "Closing balance");
  await scrollDownTo(app, "Over 90");
});
