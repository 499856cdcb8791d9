import { randomUUID } from "node:crypto";
import { App, test as base, expect } from "./app";
import { PHONE } from "./browser";

export const PASSWORD = "correct horse battery";

export const newEmail = (name) => `${name}-${randomUUID().slice(0, 8)}@example.com`;

/** The app on one device, with what its user does about their account. */
export class Device extends App {
  setOffline(isOffline) {
    return this.page.context().setOffline(isOffline);
  }

  /** Fills in and sends the sign-in form, from a screen that offers it. */
  async sendCredentials(email, { isNew = false, password = PASSWORD } = {}) {
    await this.row("Sign in with email").click();
    if (isNew) await this.tap("Create an account");
    await this.fill({ Email: email, Password: password });
    await this.tap(isNew ? "Create" : "Sign in");
  }

  /** From a fresh install to Home. */
  async signIn(email, options = {}) {
    await this.page.goto("/");
    await this.sendCredentials(email, options);
    await this.button("Synced").waitFor();
    return email;
  }

  register(name) {
    return this.signIn(newEmail(name), { isNew: true });
  }

  /** Starts a sync, as a return to the app does. */
  resume() {
    return this.page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
  }

  /** Makes a change, and waits until the server has it and the app knows so. */
  async sending(change) {
    await Promise.all([this.page.waitForResponse(/\/sync\/push/), change()]);
    await this.button("Synced").waitFor();
  }

  async setRights(rights) {
    for (const control of await this.top.getByRole("switch").all()) {
      const isWanted = rights.includes(await control.getAttribute("aria-label"));
      if ((await control.isChecked()) !== isWanted) await control.click();
    }
  }

  /** Buys Premium and invites someone to the open business. Gives the code, and ends on Team. */
  async invite(email, rights) {
    await this.more("Team");
    await this.tap("Get Premium");
    await this.role("heading", "Premium").waitFor();
    await this.tap("Get Premium");
    await this.text("You have Premium.").waitFor();
    await this.tap("Back");
    await this.tap("Invite by email");
    await this.fill({ Email: email });
    await this.setRights(rights);
    await this.tap("Invite");
    const code = await this.text(/^\w{4}-\w{4}-\w{4}$/).textContent();
    await this.tap("Done");
    return code;
  }

  async join(code, bookName) {
    await this.more("Join a business");
    await this.fill({ Code: code });
    await this.tap("Join");
    await this.button(`${bookName}, switch book`).waitFor();
  }

  /** The lines of Activity or of "Not saved" that hold this text. */
  changes(text) {
    return this.top.getByRole("article").filter({ hasText: text, visible: true });
  }
}

/** `device()` gives the app in a browser context of its own, which shares nothing but the server. */
export const test = base.extend({
  device: async ({ browser, baseURL }, use) => {
    const [contexts, errors] = [[], []];
    await use(async (options = {}) => {
      const context = await browser.newContext({ ...PHONE, baseURL, ...options });
      contexts.push(context);
      const page = await context.newPage();
      page.on("pageerror", (error) => errors.push(error.stack));
      return new Device(page);
    });
    for (const context of contexts) await context.close();
    expect(errors).toEqual([]);
  },
});

export { expect };
