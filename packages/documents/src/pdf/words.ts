import bidiFactory from "bidi-js";
import type { Direction } from "@daybook/i18n";
import { hasRightToLeft } from "../direction";
import type { Family } from "./faces";

/** Letters that are shaped together: one font, one direction, no space. */
export interface Word {
  text: string;
  family: Family;
  /** Its bidi level. An odd one runs right to left. */
  level: number;
}

const bidi = bidiFactory();

/** Digits and ideographs never join, so each is a word, and every amount reuses the same ten shapes. */
const ALONE = /[\s\p{Nd}\p{sc=Han}]/u;
const JOINER = /\u200c|\u200d/;

/** Rule L2 of the bidi algorithm: from the deepest level up, reverse each stretch at or below it. */
function inVisualOrder(words: Word[]): Word[] {
  for (let level = Math.max(0, ...words.map((word) => word.level)); level > 0; level--) {
    for (let start = 0; start < words.length; start++) {
      let end = start;
      while (end < words.length && words[end]!.level >= level) end++;
      words.splice(start, end - start, ...words.slice(start, end).reverse());
      start = end;
    }
  }
  return words;
}

/** A line's words from left to right. */
export function wordsOf(
  text: string,
  direction: Direction,
  familyOf: (letter: string) => Family | null | undefined,
): Word[] {
  // bidi-js reads UTF-16 units and takes each half of an emoji for a Latin letter, so neutral signs stand in.
  const levels =
    direction === "rtl" || hasRightToLeft(text)
      ? bidi.getEmbeddingLevels(text.replace(/[\u{1f000}-\u{1faff}]/gu, "**"), direction).levels
      : null;
  const words: Word[] = [];
  let open: Word | undefined;
  let index = 0;
  for (const letter of text) {
    const level = levels?.[index] ?? 0;
    index += letter.length;
    // A viewer that meets a change of font between two Arabic words copies them in the wrong order.
    const family = letter === " " && open?.family === "NotoSansArabic" ? open.family : familyOf(letter);
    if (!family) {
      if (open && JOINER.test(letter)) open.text += letter;
      continue;
    }
    const drawn = (level % 2 === 1 && bidi.getMirroredCharacter(letter)) || letter;
    const isAlone = ALONE.test(letter);
    if (!isAlone && open?.family === family && open.level === level) open.text += drawn;
    else words.push((open = { text: drawn, family, level }));
    if (isAlone) open = undefined;
  }
  return levels ? inVisualOrder(words) : words;
}
