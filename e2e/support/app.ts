import { test as base, expect } from "@playwright/test";

export const SAMPLES_DAY = "2026-06-25";

/** The app as a user works it. Screens under the open one stay in the page, so only what shows is found. */
export class App {
  constructor(page) {
    this.page = page;
  }

  /** The open sheet or dialog if there is one, else the page. */
  get top() {
    return this.page.locator("[aria-modal], #root").last();
  }

  role(role, name, within = this.top) {
    return within.getByRole(role, { name, exact: typeof name === "string" });
  }

  button(name) {
    return this.role("button", name);
  }

  text(text) {
    return this.top.getByText(text, { exact: typeof text === "string" }).filter({ visible: true });
  }

  field(label) {
    return this.top.getByLabel(label, { exact: true }).filter({ visible: true });
  }

  /** A row or figure that can be tapped, by the start of its text. */
  row(start) {
    return this.button(new RegExp(`^${start.replace(/[$()*+.?[\\\]^{|}]/g, "\\$&")}`));
  }

  tap(name) {
    return this.button(name).click();
  }

  tab(name) {
    return this.role("tab", name).click();
  }

  /** One of a segmented control's options, or of an open sheet's. */
  choose(name) {
    return this.role("radio", name).click();
  }

  toggle(name) {
    return this.role("checkbox", name).click();
  }

  async fill(values) {
    for (const [label, value] of Object.entries(values)) await this.field(label).fill(value);
  }

  /** Opens a select and takes the choice that starts with `name`, searching first if the sheet can. */
  async select(label, name) {
    await this.role("combobox", label).click();
    await this.pick(name);
  }

  async pick(name) {
    const sheet = this.page.locator("[aria-modal]").last();
    await sheet.waitFor();
    const search = sheet.getByRole("searchbox");
    if (await search.count()) await search.fill(name);
    await sheet.getByRole("radio", { name }).first().click();
  }

  /** Opens a select and makes a choice that is not there yet. */
  async create(label, name) {
    await this.role("combobox", label).click();
    await this.page.getByRole("searchbox", { name: "Search or add" }).fill(name);
    await this.tap(`Add “${name}”`);
    await expect(this.role("combobox", label)).toContainText(name);
  }

  /** Saves the open form and waits until it has closed. */
  async save(label = "Save") {
    const button = await this.button(label).elementHandle();
    await button.click();
    await button.waitForElementState("hidden");
  }

  async start() {
    await this.page.goto("/");
    await this.tap("Continue as guest");
    await this.button("Add transaction").waitFor();
  }

  /** Sets the device's clock to the morning of a day, from where it runs on. */
  async setDay(day) {
    await this.page.clock.setSystemTime(await this.page.evaluate((time) => Date.parse(time), `${day}T10:00`));
  }

  /** A toast leaves after a few seconds, which a busy machine can miss. The next one stays until it is used. */
  holdNextToast() {
    return this.page.evaluate(() => {
      const { setTimeout } = window;
      window.setTimeout = (run, delay, ...rest) => {
        if (!(delay >= 3_000 && delay <= 10_000)) return setTimeout(run, delay, ...rest);
        window.setTimeout = setTimeout;
      };
    });
  }

  /** The samples are made from the date, so that is fixed. */
  async startWithSamples(day = SAMPLES_DAY) {
    await this.setDay(day);
    await this.page.goto("/");
    await this.tap("Try with sample data");
    await this.button("Corner Bakery, switch book").waitFor();
  }

  async switchTo(name) {
    await this.tap(/, switch book$/);
    await this.pick(name);
    await this.button(`${name}, switch book`).waitFor();
  }

  async newBusiness(name, currency = undefined) {
    await this.tap(/, switch book$/);
    await this.tap("New business");
    await this.fill({ Name: name });
    if (currency) await this.select("Currency", currency);
    await this.save();
    await this.button(`${name}, switch book`).waitFor();
  }

  /** Adds a transaction from Home or Transactions. Other keys are fields, by their labels. */
  async record(
    type,
    amount,
    { category = undefined, customer = undefined, newCustomer = undefined, ...fields } = {},
  ) {
    await this.tap("Add transaction");
    await this.choose(type);
    await this.fill({ Amount: amount, ...fields });
    if (category) await this.select("Category", category);
    if (customer) await this.select("Customer", customer);
    if (newCustomer) await this.create("Customer", newCustomer);
    await this.save();
  }

  async more(title) {
    await this.tab("More");
    await this.tap(title);
  }

  async openParty(name) {
    await this.tab("Parties");
    await this.row(name).click();
    await this.role("heading", name).waitFor();
  }

  /** The file that `action` downloads. */
  async download(action) {
    const [download] = await Promise.all([this.page.waitForEvent("download"), action()]);
    return { name: download.suggestedFilename(), path: await download.path() };
  }
}

/** Gives each test the `app`, and fails it on any uncaught error in the page. */
export const test = base.extend({
  app: async ({ page }, use) => {
    const errors = [];
    page.on("pageerror", (error) => errors.push(error.stack));
    await use(new App(page));
    expect(errors).toEqual([]);
  },
});

export { expect };
