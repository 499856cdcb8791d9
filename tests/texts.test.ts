import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import ts from "typescript";
import { expect, test } from "vitest";
import { en } from "../packages/i18n/src/locales/en";
import { textsOf } from "../packages/i18n/src/testing";

const sourcesIn = (...folders) =>
  folders
    .flatMap((folder) => readdirSync(folder, { recursive: true }).map((file) => join(folder, file)))
    .filter((file) => /\.tsx?$/.test(file) && !/\.test\.|testing|locales/.test(file))
    .map((file) => ({ file, text: readFileSync(file, "utf8") }));

const SOURCES = sourcesIn(
  "mobile/src",
  "server/src",
  "scripts",
  ...["core", "documents", "i18n", "store"].map((name) => `packages/${name}/src`),
);

/** The props and fields through which a text reaches the screen. */
const SHOWN =
  /^(label|title|subtitle|hint|text|message|caption|placeholder|aria-label|accessibilityHint|\w+Label)$/;
const ENGLISH = textsOf(en);

/** The literals that an expression can give, through any conditions and templates. */
function literalsOf(node) {
  if (!node) return [];
  if (ts.isStringLiteralLike(node) || ts.isJsxText(node)) return [node.text];
  if (ts.isTemplateExpression(node))
    return [[node.head, ...node.templateSpans.map((span) => span.literal)].map(({ text }) => text).join(" ")];
  if (ts.isConditionalExpression(node)) return [node.whenTrue, node.whenFalse].flatMap(literalsOf);
  if (ts.isBinaryExpression(node) && !/[=<>]/.test(node.operatorToken.getText()))
    return literalsOf(node.right);
  return ts.isJsxExpression(node) || ts.isParenthesizedExpression(node) ? literalsOf(node.expression) : [];
}

function bypassesIn({ file, text }) {
  const found = [];
  function visit(node) {
    if (ts.isJsxElement(node) || ts.isJsxFragment(node)) found.push(...node.children.flatMap(literalsOf));
    if ((ts.isJsxAttribute(node) || ts.isPropertyAssignment(node)) && SHOWN.test(node.name.getText()))
      found.push(...literalsOf(node.initializer));
    ts.forEachChild(node, visit);
  }
  visit(ts.createSourceFile(file, text, ts.ScriptTarget.Latest, true));
  const isKey = (literal) => ENGLISH.has(literal) || /^\w+(\.\w+)*\. *$/.test(literal);
  return found
    .filter(
      (literal) => /\p{L}{2}/u.test(literal) && !isKey(literal) && !/:\/\/|^[a-z]+-[a-z\d -]+$/.test(literal),
    )
    .map((literal) => `${file}: ${literal.trim()}`);
}

test("no text on a screen bypasses the translator", () => {
  expect(
    bypassesIn({ file: "a.tsx", text: '<Row title={ok ? "Yes" : t("common.save")}>Hello</Row>' }),
  ).toEqual(["a.tsx: Hello", "a.tsx: Yes"]);
  expect(SOURCES.filter(({ file }) => file.startsWith("mobile")).flatMap(bypassesIn)).toEqual([]);
});

test("every refusal of the app has a sentence", () => {
  const codes = SOURCES.filter(({ file }) => !file.startsWith("server")).flatMap(({ text }) =>
    [...text.matchAll(/new Refusal\(\s*"(\w+)"/g)].map((match) => match[1]),
  );
  expect([...new Set(codes)].filter((code) => !ENGLISH.has(`errors.${code}`))).toEqual([]);
});

test("every text is used", () => {
  const all = SOURCES.map(({ text }) => text).join("\n");
  // A key is a refusal's code, or is named whole or by its group, or is made from a template.
  const templates = [...all.matchAll(/[`"](\w+\.[\w.]*?|(?<=`))(?:\$\{[^`]*?\}([\w.]*)`)/g)].filter(
    ([, start, end]) => end || /^(?!errors)./.test(start),
  );
  const isUsed = (key) =>
    all.includes(`"${key.replace(/^errors\./, "")}"`) ||
    all.includes(`"${key}"`) ||
    (all.includes(`"${key.replace(/\.\w+$/, "")}"`) && key.split(".").length > 2) ||
    templates.some(([, start, end]) => key.startsWith(start) && key.endsWith(end));
  expect([...ENGLISH.keys()].filter((key) => !isUsed(key))).toEqual([]);
});
