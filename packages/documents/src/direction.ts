import type { Direction } from "@daybook/i18n";

const RIGHT_TO_LEFT = /[\u0590-\u08ff\u200f\ufb1d-\ufdff\ufe70-\ufefc]/;
const RIGHT_TO_LEFT_MARK = "\u200f";
const ISOLATED = /\u2068[^\u2069]*\u2069/g;
const FIRST_LETTER = /[\p{L}\u200f\u061c]/u;

export const hasRightToLeft = (text: string): boolean => RIGHT_TO_LEFT.test(text);

/** Keeps a name or a number in one piece, in its own direction, inside a text that may run the other way. */
export const isolated = (text: string, around: Direction): string =>
  text && (around === "rtl" || hasRightToLeft(text)) ? `\u2068${text}\u2069` : text;

/** Texts in a row with a dot between them, in the order in which the page is read. */
export const dotted = (texts: readonly string[], around: Direction): string =>
  (around === "rtl" ? RIGHT_TO_LEFT_MARK : "") +
  texts
    .filter(Boolean)
    .map((text) => isolated(text, around))
    .join(" · ");

/** The way that a paragraph runs on a page. A phone number or a Latin note runs left to right on any page. */
export function directionOfText(text: string, page: Direction): Direction {
  if (!hasRightToLeft(text)) return "ltr";
  const first = FIRST_LETTER.exec(text.replace(ISOLATED, ""))?.[0];
  if (!first) return page;
  return hasRightToLeft(first) ? "rtl" : "ltr";
}
