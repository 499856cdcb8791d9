import { htmlOf } from "@daybook/documents/html";
import { layOut } from "@daybook/documents/pages";
import { expect, test } from "@playwright/test";
import { drawn, PRINTED_CASES } from "../packages/documents/src/testing";
import { pdfPages } from "./pdf";

for (const [rule, { report, check }] of Object.entries(PRINTED_CASES)) {
  test(`both back ends: ${rule}`, async ({ page }) => {
    for (const paper of ["a4", "letter"] as const) {
      await page.setContent(htmlOf([layOut(report(), paper)], "Statement"));
      const phones = pdfPages(await page.pdf({ preferCSSPageSize: true }));
      const browsers = pdfPages(await drawn(report(), paper));
      check(phones, expect);
      check(browsers, expect);
      expect(phones).toHaveLength(browsers.length);
    }
  });
}
