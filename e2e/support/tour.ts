import { english } from "@daybook/i18n";
import { readFileSync } from "node:fs";
import { createTranslator } from "../../packages/i18n/src/translator";
import { SAMPLES_DAY } from "./app";

/** Playwright's loader cannot import JSON as the app does. No text that the tour looks for has a plural. */
function translatorOf(language) {
  if (language === "en") return english;
  return createTranslator(
    language,
    JSON.parse(readFileSync(`packages/i18n/src/locales/${language}.json`, "utf8")),
    () => "other",
  );
}

/** Opens every screen that a guest has, on the sample data and in any language, and calls `visit` on each. */
export async function tour(app, language, visit) {
  const { t } = translatorOf(language);
  const { page } = app;
  const at = async (name) => {
    // A screen has drawn its data once its text stands still.
    for (let before, text = ""; text !== before; await page.waitForTimeout(250))
      [before, text] = [text, await page.locator("body").innerText()];
    await app.role("progressbar", t("common.loading")).first().waitFor({ state: "hidden" });
    await visit(name);
  };
  const leave = () =>
    app
      .button(t("common.back"))
      .or(app.button(t("common.cancel")))
      .or(app.button(t("common.close")))
      .first()
      .click();
  /** Opens a screen, visits it and whatever `inside` opens from it, and leaves it. */
  const through = async (name, control, inside = undefined) => {
    await control.first().click();
    await at(name);
    await inside?.();
    await leave();
  };
  const button = (key) => app.button(t(key));

  await app.setDay(SAMPLES_DAY);
  await page.goto("/");
  await button("onboarding.guest").waitFor();
  await at("onboarding");
  await button("books.trySamples").click();
  await button("transactions.add").waitFor();
  await at("home");
  await through("switcher", app.button(t("books.switchFrom", { name: "Corner Bakery" })), async () => {
    await app.tap(t("books.newBusiness"));
    await at("new business");
  });
  await through("add transaction", button("transactions.add"), () =>
    through("party picker", app.role("combobox", t("roles.customer"))),
  );

  await app.tab(t("tabs.transactions"));
  await at("transactions");
  await through("dates", button("transactions.dates"));
  await through("edit transaction", app.row("Harbour Café"));

  await app.tab(t("tabs.parties"));
  await at("parties");
  await through("add party", button("parties.add"));
  await through("ledger", app.row("Hotel Miramar"), async () => {
    await through("payment", button("ledger.recordPayment"));
    await through("reminder", button("ledger.remind"));
    await through("statement", button("statements.shareStatement"));
    for (const key of ["ledger.writeOff", "parties.merge"]) {
      await button("common.moreActions").click();
      await through(key, button(key));
    }
  });

  await app.tab(t("tabs.reports"));
  await app.text(t("reports.trend")).waitFor();
  await at("reports");

  await app.tab(t("tabs.more"));
  await at("more");
  const inside = {
    "books.settings": ["books.profile", "books.closeBook", "books.deleteBook"],
    "categories.title": ["categories.add"],
    "bills.title": ["bills.add"],
    "loans.title": ["loans.add"],
    "budgets.screen": ["budgets.add", "goals.add"],
    "account.title": ["account.signInWithEmail"],
  };
  const rest = [
    "reminders.chase",
    "documents.titles.balances",
    "monthEnd.title",
    "activity.title",
    "exporting.title",
    "imports.title",
    "backup.title",
    "books.overview",
    "team.join",
    "settings.title",
  ];
  for (const key of [...Object.keys(inside), ...rest]) {
    await through(key, button(key), async () => {
      for (const inner of inside[key] ?? []) await through(inner, app.row(t(inner)));
    });
  }
}
