import { CURRENCIES, LANGUAGES } from "@daybook/core";
import { loadTranslator } from "@daybook/i18n";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { FontShelf, MissingLetters, pdfOf } from ".";
import { installedFonts } from "../node";
import { layOut } from "../pages";
import { widthOf } from "../pages/measure";
import { drawn, entry, pageTexts, PRINTED_CASES, reportOf, shelf } from "../testing";
import { shaped } from "./shaping";
import { wordsOf } from "./words";

for (const [rule, { report, check }] of Object.entries(PRINTED_CASES))
  test(rule, async () => check(await pageTexts(await drawn(report())), expect));

test.each([
  "ٹھیک ہے بقایا رقم",
  "تبنيث",
  "প্রারম্ভিক ব্যালেন্স কৌতুক",
  "क्षत्रिय धर्म",
  "ありがとう 直す カタカナ",
  "Ψωμί Хлеб Tiếng Việt",
  "office fine",
  "ร้านน้ำแข็ง",
  "שלום",
  "🎂",
])("%s is copied from the PDF as it was typed", async (name) => {
  const [page] = await pageTexts(await drawn(reportOf([], { name })));
  expect(page.replaceAll(" ", "")).toContain(name.replaceAll(" ", ""));
});

test.each(LANGUAGES)("the fonts hold a statement in %s, with every currency's sign", async (language) => {
  const translator = await loadTranslator(language);
  const printout = layOut(
    reportOf([entry(100)], {}, { paymentLink: "https://pay.example" }, { translator }),
    "a4",
  );
  const text = CURRENCIES.map((currency) => translator.money(-123_456, currency)).join("");
  const mark = printout.pages[0].find(({ kind }) => kind === "text");
  printout.pages[0].push({ ...mark, text });
  expect(await shelf.prepare(printout)).toEqual([]);
});

test("a letter that no font has is reported, never drawn as a box", async () => {
  await expect(drawn(reportOf([], { name: "김 Store" }))).rejects.toEqual(new MissingLetters(["김"]));
});

test("a Latin statement fetches two fonts", async () => {
  const fetched = [];
  const counting = new FontShelf((face) => (fetched.push(face), installedFonts(face)));
  const report = reportOf([entry(100, { note: "Crème brûlée" })], {}, { paymentLink: "upi://pay?pa=a@b" });
  await pdfOf([layOut(report, "a4")], "Statement", counting);
  expect(fetched).toEqual(["NotoSans_400Regular", "NotoSans_600SemiBold"]);
});

test("a font that cannot be fetched is refused, and tried again the next time", async () => {
  let isOnline = false;
  const flaky = new FontShelf((face) =>
    isOnline ? installedFonts(face) : Promise.reject(new Error("offline")),
  );
  const draw = () => pdfOf([layOut(reportOf([]), "a4")], "Statement", flaky);
  await expect(draw()).rejects.toMatchObject({ code: "fontsUnavailable" });
  isOnline = true;
  expect(await pageTexts(await draw())).toHaveLength(1);
});

test("in one PDF of several statements, each starts a page and numbers its own", async () => {
  const printouts = ["Ana", "Bo"].map((name) => layOut(reportOf([], { name }), "letter"));
  const pages = await pageTexts(await pdfOf(printouts, "Statements", shelf));
  expect(pages).toEqual([
    expect.stringMatching(/Ana.*Page 1 of 1/),
    expect.stringMatching(/Bo.*Page 1 of 1/),
  ]);
});

describe("words are put in the order in which they are seen", () => {
  const seen = (text, direction) =>
    wordsOf(text, direction, (letter) => (/\p{Cf}/u.test(letter) ? null : "NotoSans")).map(
      (word) => word.text,
    );

  test("a number keeps its order inside Arabic, and brackets turn round", () => {
    expect(seen("فرع (١٢) جديد", "rtl")).toEqual(["جديد", " ", "(", "١", "٢", ")", " ", "فرع"]);
  });

  test("an isolated name does not drag the next figure with it", () => {
    expect(seen("\u2068مخبز\u2069 · 7", "ltr").join("")).toBe("مخبز · 7");
  });
});

test.each([
  ["NotoSans_400Regular", "Payment received · Bank transfer, 12 March 1,234,567.00"],
  ["NotoSans_600SemiBold", "WWW MAXIMUM Closing balance"],
  ["NotoSans_400Regular", "Задолженность на конец периода ЖУРНАЛ"],
  ["NotoSansArabic_400Regular", "الرصيد الافتتاحي للحساب في نهاية الشهر"],
  ["NotoSansDevanagari_400Regular", "प्रारंभिक शेष राशि और भुगतान"],
  ["NotoSansBengali_400Regular", "প্রারম্ভিক জের এবং পরিশোধ"],
])("the layout allows %s enough room for %s", async (face, text) => {
  await shelf.prepare(layOut(reportOf([], { name: text }), "a4"));
  const real = shelf.font(face).layout(text).advanceWidth;
  const allowed = widthOf(text, { size: 1000, bold: face.endsWith("Bold") });
  expect(allowed / real).toBeGreaterThan(0.99);
  expect(allowed / real).toBeLessThan(1.4);
});

test("any jumble of letters, marks and controls is drawn, unless a letter is reported missing", async () => {
  const blocks = [
    [1, 0x17f],
    [0x300, 0x30c],
    [0x5d0, 0x5ea],
    [0x60c, 0x6d3],
    [0x900, 0x97f],
    [0x9bc, 0x9c4],
    [0x995, 0x9a8],
    [0x9cb, 0x9ce],
    [0xe01, 0xe3a],
    [0x200b, 0x200f],
    [0x2028, 0x202f],
    [0x2066, 0x2069],
    [0x1f600, 0x1f60f],
  ];
  const stretches = blocks.map(([min, max]) => fc.array(fc.integer({ min, max }), { maxLength: 6 }));
  const jumble = fc
    .array(fc.oneof(...stretches), { maxLength: 9 })
    .map((codes) => `x${String.fromCodePoint(...codes.flat())}`);
  await fc.assert(
    fc.asyncProperty(jumble, jumble, async (name, note) => {
      const outcome = await drawn(reportOf([entry(100, { note })], { name }, { name })).catch(
        (error) => error,
      );
      if (!(outcome instanceof MissingLetters)) expect(outcome).toBeInstanceOf(Uint8Array);
    }),
    { numRuns: 60 },
  );
});

test("a Bengali vowel takes its initial form only at the start of a word", async () => {
  await shelf.prepare(layOut(reportOf([], { name: "পেপে" }), "a4"));
  const font = shelf.font("NotoSansBengali_400Regular");
  const [initial, , inner] = shaped(font, "পেপে", false).glyphs.map(({ id }) => id);
  expect(inner).toBe(font.glyphForCodePoint(0x9c7).id);
  expect(initial).not.toBe(inner);
});

test("a Bengali reph stays over its own letter, not over an earlier ra", async () => {
  await shelf.prepare(layOut(reportOf([], { name: "পরিবর্তন" }), "a4"));
  const ids = (text) =>
    shaped(shelf.font("NotoSansBengali_400Regular"), text, false).glyphs.map(({ id }) => id);
  expect(ids("পরিবর্তন")).toEqual([...ids("পরি"), ...ids("বর্তন")]);
});
