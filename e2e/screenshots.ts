import { chromium } from "@playwright/test";
import { App } from "./support/app";
import { chromiumPath, PHONE } from "./support/browser";
import { serveBuild } from "./support/serve";

// Redraws the README's pictures from the sample data, late in a month so that the month has figures.
const server = await serveBuild();
const browser = await chromium.launch({ executablePath: chromiumPath() });
const page = await browser.newPage({ ...PHONE, baseURL: server.url, deviceScaleFactor: 1.5 });
const app = new App(page);

async function shoot(name: string, colorScheme: "light" | "dark", shows: string): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await app.text(shows).first().waitFor();
  await page.waitForTimeout(500);
  await page.screenshot({ path: `docs/images/${name}.png` });
}

await app.startWithSamples("2027-03-25");
await shoot("home", "light", "Latest");
await app.tab("Parties");
await shoot("parties", "dark", "Hotel Miramar");
await app.openParty("Hotel Miramar");
await shoot("ledger", "light", "Payment received");
await app.tap("Share statement PDF");
await shoot("statement-screen", "dark", "Statement of account");
await browser.close();
await server.stop();
