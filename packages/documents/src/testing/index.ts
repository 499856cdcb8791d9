import { activityStatement, addDays, lineOf } from "@daybook/core";
import { english } from "@daybook/i18n";
import { extractText, getDocumentProxy } from "unpdf";
import { example } from "../../../core/src/testing";
import { partyReport } from "../content/partyReport";
import { installedFonts } from "../node";
import { layOut } from "../pages";
import { FontShelf, pdfOf } from "../pdf";

export { example };

export const TODAY = "2026-04-02";
export const MARCH = { from: "2026-03-01", to: "2026-03-31" };

export const shelf = new FontShelf(installedFonts);

export const issueOf = (book = {}, more = {}) => ({
  book: example("book", book),
  translator: english,
  today: TODAY,
  notes: true,
  ...more,
});

/** A plain entry: positive is gave, negative is got. */
export const entry = (amount, fields = {}) =>
  lineOf(
    example("ledgerEntry", {
      direction: amount > 0 ? "gave" : "got",
      amountMinor: Math.abs(amount),
      ...fields,
    }),
  );

export const transaction = (fields) => lineOf(example("transaction", { paidMinor: 0, ...fields }));

export const ledgerOf = (lines, party = {}) => ({ party: example("party", party), lines });

export const marchOf = (lines, party = {}) => activityStatement(ledgerOf(lines, party), MARCH, TODAY);

export const reportOf = (lines, party = {}, book = {}, more = {}) =>
  partyReport(marchOf(lines, party), issueOf(book, more));

export const drawn = (report, paper = "a4") => pdfOf([layOut(report, paper)], "Statement", shelf);

/** Each page's text, as pdf.js reads it, with single spaces. */
export async function pageTexts(bytes) {
  const { text } = await extractText(await getDocumentProxy(new Uint8Array(bytes)));
  return text.map((page) => page.replace(/\s+/g, " "));
}

/** One amber pixel. */
export const LOGO =
  "data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR4nGP4ukz5PwAHEAK+OdQiyQAAAABJRU5ErkJggg==";

const LONG_NOTE = Array.from({ length: 63 }, (_, i) => `item${String(i).padStart(3, "0")}`)
  .join(" ")
  .slice(0, 500);

const count = (text, part) => text.split(part).length - 1;

/** What both back ends must print. Each check is given the text of every page, and `expect`. */
export const PRINTED_CASES = {
  "names in any script print on an English statement, with the rupee sign": {
    report: () =>
      reportOf(
        [entry(25_000, { note: "青山茶行" })],
        { name: "कमला किराना" },
        { name: "مخبز الندى", currency: "INR" },
      ),
    check: ([page], expect) => {
      for (const text of ["مخبز الندى", "कमला किराना", "青山茶行", "₹250.00"]) expect(page).toContain(text);
    },
  },
  "150 lines have heads, the name and a number on every page, and carry the balance over": {
    report: () =>
      reportOf(
        Array.from({ length: 150 }, (_, i) =>
          entry(100, { date: addDays(MARCH.from, Math.floor(i / 5)), reference: `R${i}x` }),
        ),
      ),
    check: (pages, expect) => {
      let soFar = 0;
      expect(pages.length).toBeGreaterThan(3);
      pages.forEach((page, i) => {
        for (const text of ["Details", "Balance", "Amina Yusuf", `Page ${i + 1} of ${pages.length}`])
          expect(page).toContain(text);
        if (i > 0) expect(page).toContain(`Brought forward ${soFar}.00`);
        const rows = page.match(/R\d+x 1\.00 \d+\.00/g);
        expect(rows).toEqual(rows.map(() => `R${soFar}x 1.00 ${++soFar}.00`));
        if (i < pages.length - 1) expect(page).toContain(`Carried forward ${soFar}.00`);
      });
      expect(soFar).toBe(150);
      expect(pages.at(-1)).toContain("Closing balance 150.00");
    },
  },
  "a note of 500 characters wraps, and loses nothing": {
    report: () => reportOf([entry(1_234, { note: LONG_NOTE })]),
    check: (pages, expect) => {
      expect(pages).toHaveLength(1);
      for (const word of LONG_NOTE.split(" ")) expect(pages[0]).toContain(word);
      expect(pages[0]).toContain("Closing balance 12.34");
    },
  },
  "markup and formulas print as typed, and a credit is put in words": {
    report: () => reportOf([entry(-1_500, { note: "=2+3" })], { name: "<b>A & B</b>" }),
    check: ([page], expect) => {
      for (const text of ["<b>A & B</b>", "=2+3", "In your favour", "$15.00"]) expect(page).toContain(text);
      expect(count(page, "-15") + count(page, "-$")).toBe(0);
    },
  },
  "a period with no lines still gives a statement": {
    report: () => reportOf([entry(10_000, { date: "2026-02-10" })], {}, { logo: LOGO }),
    check: (pages, expect) => {
      expect(pages).toHaveLength(1);
      for (const text of ["no entries in this period", "Closing balance 100.00"])
        expect(pages[0]).toContain(text);
    },
  },
};
