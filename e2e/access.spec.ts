import axe from "axe-core";
import { expect, test } from "./support/app";
import { tour } from "./support/tour";

for (const colorScheme of ["light", "dark"]) {
  test.describe(`in the ${colorScheme} theme`, () => {
    test.use({ colorScheme });

    test("axe finds nothing serious on any screen", async ({ app, page }) => {
      await page.addInitScript(axe.source);
      const findings = [];
      await tour(app, "en", async (screen) => {
        const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ["violations"] }));
        const serious = violations.filter(({ impact }) => impact === "serious" || impact === "critical");
        findings.push(...serious.map(({ id, nodes }) => `${screen}: ${id} ${nodes[0].html.slice(0, 160)}`));
      });
      expect(findings).toEqual([]);
      expect(await page.evaluate(() => getComputedStyle(document.documentElement).colorScheme)).toBe(
        colorScheme,
      );
    });
  });
}

/** The visible texts that reach past the window's side, outside anything that scrolls sideways. */
function spilling() {
  const scrollsSideways = (element) =>
    element &&
    (/auto|scroll/.test(getComputedStyle(element).overflowX) || scrollsSideways(element.parentElement));
  return [...document.querySelectorAll("[dir=auto]")]
    .filter(
      (text) =>
        text.checkVisibility({ visibilityProperty: true }) &&
        !text.closest("[aria-hidden=true]") &&
        !scrollsSideways(text.parentElement),
    )
    .filter(
      (text) => text.getBoundingClientRect().left < -1 || text.getBoundingClientRect().right > innerWidth + 1,
    )
    .map((text) => text.textContent);
}

for (const [name, language, width, fontSize] of [
  ["text at 200%", "en", 390, "200%"],
  ["German at 320 wide", "de", 320, "100%"],
  ["Arabic at 320 wide", "ar", 320, "100%"],
]) {
  test.describe(name, () => {
    test.use({ locale: `${language}-US`, viewport: { width, height: 700 } });

    test("fits on every screen", async ({ app, page }) => {
      await page.addInitScript(
        (size) =>
          addEventListener("DOMContentLoaded", () => (document.documentElement.style.fontSize = size)),
        fontSize,
      );
      const spills = [];
      await tour(app, language, async (screen) =>
        spills.push(...(await page.evaluate(spilling)).map((text) => `${screen}: ${text}`)),
      );
      expect(spills).toEqual([]);
      await expect(page.locator("html")).toHaveAttribute("dir", language === "ar" ? "rtl" : "ltr");
    });
  });
}

test("with a keyboard taking half the screen, Save and the last field can both be reached", async ({
  app,
  page,
}) => {
  await app.start();
  await app.tap("Add transaction");
  await page.setViewportSize({ width: 390, height: 380 });
  await app.field("Reference").focus();
  await expect(app.field("Reference")).toBeInViewport({ ratio: 0.9 });
  await expect(app.button("Save")).toBeInViewport({ ratio: 1 });
});
