import { expect, test } from "vitest";
import { matchesSearch } from "./text";

test.each([
  ["Café Müller", "cafe muller"],
  ["ΨΩΜΊ", "ψωμι"],
  ["ΟΔΟΣ", "οδοσ"],
  ["ЁЛКА", "елка"],
  ["İSTANBUL ılık", "istanbul ILIK"],
  ["Straße", "STRASSE"],
  ["Nguyễn Đức", "duc nguyen"],
  ["مُحَمَّد أحمد", "محمد احمد"],
  ["ज़मीन", "जमीन"],
  ["ｶﾀｶﾅ ＡＢＣ", "カタカナ abc"],
  ["فاتورة ١٢٣", "123"],
])("%s is found by %s", (text, query) => {
  expect(matchesSearch(text, query)).toBe(true);
});

test("every word must be there, and a vowel sign is a letter", () => {
  expect(matchesSearch("Café Müller", "cafe schmidt")).toBe(false);
  expect(matchesSearch("कमल", "कमला")).toBe(false);
});
