import js from "@eslint/js";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import tseslint from "typescript-eslint";

const TESTS = ["**/*.test.{ts,tsx}", "**/testing/**"];
const OURS = ["core", "i18n", "documents", "store", "server", "mobile"];
const UI = ["react", "react-native", "react-native-*", "expo", "expo-*"];

/** Lets the source in `folder` import only the `allowed` packages of ours, and none of `banned`. */
function importsOf(folder, allowed, banned) {
  const others = OURS.filter((name) => !allowed.includes(name)).map((name) => `@daybook/${name}`);
  const patterns = [
    { group: [...others, ...banned], message: "See the import directions in docs/architecture.md." },
    { regex: `^(\\.\\./)+(packages/|(${OURS.join("|")})/src/)`, message: "Import a package by its name." },
  ];
  return {
    files: [`${folder}/**/*.{ts,tsx}`],
    ignores: TESTS,
    rules: { "no-restricted-imports": ["error", { patterns }] },
  };
}

export default defineConfig(
  globalIgnores(["**/dist/", "**/.expo/", "test-results/", "playwright-report/", "data/"]),
  js.configs.recommended,
  tseslint.configs.recommended,
  { languageOptions: { globals: globals.node } },
  { files: ["mobile/public/*.js"], languageOptions: { globals: globals.serviceworker } },
  { rules: { "@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true }] } },
  {
    files: ["{packages,server,mobile,scripts}/**/*.{ts,tsx}"],
    ignores: TESTS,
    rules: { "@typescript-eslint/explicit-module-boundary-types": "error" },
  },
  {
    files: ["mobile/*.js", "mobile/**/*.test.{ts,tsx}", "mobile/**/testing/**"],
    languageOptions: { globals: globals.jest },
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  {
    files: ["mobile/**/*.{ts,tsx}"],
    plugins: { "react-hooks": reactHooks },
    rules: {
      "react-hooks/rules-of-hooks": "error",
      "react-hooks/exhaustive-deps": "error",
      "no-restricted-syntax": [
        "error",
        {
          selector:
            'JSXElement[openingElement.name.name!="Text"] > :matches(JSXText[value=/\\S/], JSXExpressionContainer[expression.type="Literal"])',
          message: "A browser draws text outside <Text>, but a phone does not.",
        },
      ],
    },
  },
  importsOf("packages/core", [], [...UI, "node:*"]),
  importsOf("packages/i18n", ["core"], [...UI, "node:*"]),
  importsOf("packages/documents", ["core", "i18n"], UI),
  importsOf("packages/store", ["core"], UI),
  importsOf("server", ["core"], UI),
  importsOf("mobile", ["core", "i18n", "documents", "store"], ["node:*", "drizzle-orm"]),
);
