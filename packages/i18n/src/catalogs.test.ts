import { LANGUAGES, Refusal } from "@daybook/core";
import * as PLURAL_FORMS from "make-plural/pluralCategories";
import { describe, expect, test } from "vitest";
import { english, loadTranslator } from ".";
import { CATALOGS } from "./load";
import { en } from "./locales/en";
import { textsOf } from "./testing";

const ENGLISH = textsOf(en);
const placeholdersOf = (text) => [...new Set(text.match(/%\{\w+\}/g))].sort();
const besidesCount = (text) => placeholdersOf(text).filter((name) => name !== "%{count}");

describe.each(LANGUAGES)("%s", async (language) => {
  const texts = textsOf((await CATALOGS[language]()).default);

  test("has every key and no other", () => {
    expect([...texts.keys()].sort()).toEqual([...ENGLISH.keys()].sort());
  });

  test("keeps every placeholder, and has each of its plural forms", () => {
    for (const [key, text] of texts) {
      const source = ENGLISH.get(key) ?? text;
      if (typeof source === "string") {
        expect(text.trim(), key).not.toBe("");
        expect(placeholdersOf(text), key).toEqual(placeholdersOf(source));
        continue;
      }
      expect(Object.keys(text).sort(), key).toEqual([...PLURAL_FORMS[language].cardinal].sort());
      expect(placeholdersOf(text.other), key).toEqual(placeholdersOf(source.other));
      for (const form of Object.values(text))
        expect(besidesCount(form), key).toEqual(besidesCount(source.other));
    }
  });

  test.skipIf(language === "en")("leaves no sentence in English", () => {
    const sentences = [...texts].filter(
      ([, text]) => typeof text === "string" && /[a-z]+ [a-z]+ [a-z]+/.test(text),
    );
    expect(sentences.filter(([key, text]) => text === ENGLISH.get(key))).toEqual([]);
  });
});

test("a count picks its language's own form", async () => {
  const { t } = await loadTranslator("ru");
  const words = [1, 2, 5, 21].map((count) => t("transactions.count", { count }).replace(/\d+/, ""));
  expect([new Set(words).size, words[3]]).toEqual([3, words[0]]);
});

test("a user's text is never read as a placeholder", () => {
  expect(english.t("parties.mergeHint", { merged: "%{kept} $& $1", kept: "B" })).toMatch(
    /^Every line of %\{kept\} \$& \$1 moves to B,/,
  );
});

test("a refusal is a sentence, and any other error a general one", () => {
  expect(english.explain(new Refusal("periodClosed", { day: "2026-05-31" }))).toContain("May 31, 2026");
  expect([new Refusal("constructor"), new TypeError("x")].map(english.explain)).toEqual(
    Array(2).fill(en.errors.unexpected),
  );
});
