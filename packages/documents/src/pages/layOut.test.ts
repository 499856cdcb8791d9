import { MAX_AMOUNT_MINOR } from "@daybook/core";
import { english } from "@daybook/i18n";
import fc from "fast-check";
import { expect, test } from "vitest";
import { layOut } from ".";
import { htmlOf } from "../html";
import { entry, LOGO, reportOf } from "../testing";
import { widthOf } from "./measure";
import { wrap } from "./wrap";

const textsOf = (page) => page.filter((mark) => mark.kind === "text");

/** The part of a line's box that its letters take. */
function inked({ x, y, width, height, text, style, align }) {
  const used = widthOf(text, style);
  const left = x + (width - used) * { left: 0, center: 0.5, right: 1 }[align];
  return { text, left, right: left + used, top: y, bottom: y + height };
}

const overlap = (a, b) =>
  Math.min(a.right, b.right) - Math.max(a.left, b.left) > 0.1 &&
  Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > 0.1;

const PIECES = ["W", "bread ", "مخبز ", "किराना ", "青山", "🎂", "\n", "1,250 "];
const typed = (limit) =>
  fc
    .array(fc.constantFrom(...PIECES), { maxLength: limit / 2, size: "max" })
    .map((pieces) => `x${pieces.join("")}`.slice(0, limit).toWellFormed());

test("whatever is typed, no text overlaps other text or leaves the paper, and every page has its heads", () => {
  const line = fc.record({
    amount: fc.oneof(
      fc.integer({ min: 1, max: 9_999 }),
      fc.constantFrom(MAX_AMOUNT_MINOR, -MAX_AMOUNT_MINOR),
    ),
    note: fc.oneof(fc.constant(""), typed(500)),
    reference: typed(80),
    dueDate: fc.constantFrom(null, "2026-09-30"),
  });
  const details = { name: typed(120), address: typed(300) };
  const book = fc.record({
    ...details,
    paymentInstructions: typed(500),
    paymentLink: fc.constantFrom("", `https://pay.example/${"a".repeat(470)}`),
    logo: fc.constantFrom(null, LOGO),
  });
  const arabic = { ...english, language: "ar", direction: "rtl" };
  fc.assert(
    fc.property(
      fc.array(line, { maxLength: 25, size: "max" }),
      fc.record(details),
      book,
      fc.constantFrom("a4", "letter"),
      fc.constantFrom(english, arabic),
      (lines, party, book, paper, translator) => {
        const entries = lines.map(({ amount, ...fields }) => entry(amount, fields));
        const { pages, width, height } = layOut(reportOf(entries, party, book, { translator }), paper);
        for (const page of pages) {
          const boxes = textsOf(page).map(inked);
          expect(boxes.map(({ text }) => text)).toContain("Details");
          expect(
            boxes.filter((box) => box.left < 30 || box.right > width - 30 || box.bottom > height - 20),
          ).toEqual([]);
          expect(boxes.filter((a, i) => boxes.some((b, j) => i < j && overlap(a, b)))).toEqual([]);
        }
      },
    ),
    { numRuns: 40 },
  );
});

test("the closing balance never stands on a page without a line", () => {
  for (let count = 1; count <= 70; count++) {
    const lines = Array.from({ length: count }, () => entry(100));
    const last = layOut(reportOf(lines, {}, { paymentLink: "https://pay.example" }), "a4").pages.at(-1);
    expect(textsOf(last).map(({ text }) => text)).toEqual(
      expect.arrayContaining(["Charge", "Closing balance"]),
    );
  }
});

test("wrapping loses no letter, and keeps a mark with its letter", () => {
  fc.assert(
    fc.property(typed(500), fc.integer({ min: 40, max: 300 }), (text, width) => {
      const lines = wrap(text, { size: 9 }, width);
      expect(lines.join("").replace(/\s/g, "")).toBe(text.replace(/\s/g, ""));
      expect(
        lines.filter((line) => /^\p{M}/u.test(line) || widthOf(line, { size: 9 }) > width + 0.1),
      ).toEqual([]);
    }),
  );
});

test("an Arabic page is mirrored, but its figures still line up on the right", () => {
  const translator = { ...english, language: "ar", direction: "rtl" };
  const marks = textsOf(layOut(reportOf([entry(100)], {}, {}, { translator }), "a4").pages[0]);
  const [date, balance] = ["Date", "Balance"].map((head) => marks.find(({ text }) => text === head));
  expect(date.x).toBeGreaterThan(balance.x);
  expect(balance.align).toBe("right");
});

test.each([
  ["cut short", LOGO.slice(0, 80)],
  ["not a picture", "data:image/png;base64,aGVsbG8gd29ybGQ="],
  ["a JPEG with no end", "data:image/jpeg;base64,/9j/wAARCAABAAEDASIAAhEBAxEB"],
])("a logo that is %s is refused before anything is drawn", (_, logo) => {
  expect(() => layOut(reportOf([], {}, { logo }), "a4")).toThrow("logoBroken");
});

test("the HTML holds users' text as text, and a logo once", () => {
  const book = { logo: LOGO, paymentLink: 'https://pay.example/"><i>' };
  const printout = layOut(reportOf([], { name: "<b>A & B</b>" }, book), "a4");
  const html = htmlOf([printout, printout], "</title><b>");
  expect(html).not.toMatch(/<b>|<i>/);
  expect(html.split(LOGO)).toHaveLength(2);
});
