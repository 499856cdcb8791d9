import type { Font, GlyphRun } from "fontkit";

/** In thousandths of an em. */
export interface PlacedGlyph {
  id: number;
  /** The code points that it gives when it is copied. */
  letters: number[];
  width: number;
  advance: number;
  dx: number;
  dy: number;
}

export interface ShapedWord {
  text: string;
  isReordered: boolean;
  glyphs: PlacedGlyph[];
  width: number;
}

/** In these scripts vowels move across their consonants, so the glyphs' order does not spell the word. */
const REORDERS = /[\u0900-\u0e7f]/;
const CACHE_LIMIT = 50_000;
const shapedByFont = new WeakMap<Font, Map<string, ShapedWord>>();

const BENGALI = /[\u0980-\u09ff]/;

function runOf(font: Font, text: string, isRightToLeft: boolean): GlyphRun {
  if (!BENGALI.test(text)) return font.layout(text, [], null, null, isRightToLeft ? "rtl" : "ltr");
  // fontkit gives every left-hand vowel its word-initial form, which breaks the headline inside a word.
  const run = font.layout(text, { init: false });
  if (run.glyphs[0]?.codePoints.some((code) => code === 0x9c7 || code === 0x9c8))
    run.glyphs[0] = font.layout(text).glyphs[0]!;
  return run;
}

/** Shaping is by far the slowest step, and statements repeat their words, so each is shaped once. */
export function shaped(font: Font, text: string, isRightToLeft: boolean): ShapedWord {
  let cache = shapedByFont.get(font);
  if (!cache || cache.size > CACHE_LIMIT) shapedByFont.set(font, (cache = new Map()));
  const key = (isRightToLeft ? "<" : ">") + text;
  let word = cache.get(key);
  if (!word) {
    const scale = 1000 / font.unitsPerEm;
    const run = runOf(font, text, isRightToLeft);
    // A reordered word's letters are dealt out in spelling order, so that it copies as it was typed.
    const isReordered = REORDERS.test(text);
    const spelling = Array.from(text, (letter) => letter.codePointAt(0)!);
    const lettersOf = (i: number): number[] => {
      const { codePoints } = run.glyphs[i]!;
      if (!isReordered) return codePoints;
      return spelling.splice(0, i === run.glyphs.length - 1 ? Infinity : codePoints.length);
    };
    const glyphs = run.positions.map(({ xAdvance, xOffset, yOffset }, i) => ({
      id: run.glyphs[i]!.id,
      letters: lettersOf(i),
      width: run.glyphs[i]!.advanceWidth * scale,
      advance: xAdvance * scale,
      dx: xOffset * scale,
      dy: yOffset * scale,
    }));
    word = { text, isReordered, glyphs, width: run.advanceWidth * scale };
    cache.set(key, word);
  }
  return word;
}
