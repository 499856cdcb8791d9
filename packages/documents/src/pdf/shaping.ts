import type { Font, Glyph } from "fontkit";

/** In thousandths of an em. */
export interface PlacedGlyph {
  glyph: Glyph;
  width: number;
  advance: number;
  dx: number;
  dy: number;
}

export interface ShapedWord {
  text: string;
  glyphs: PlacedGlyph[];
  width: number;
}

const CACHE_LIMIT = 50_000;
const shapedByFont = new WeakMap<Font, Map<string, ShapedWord>>();

/** Shaping is by far the slowest step, and statements repeat their words, so each is shaped once. */
export function shaped(font: Font, text: string, isRightToLeft: boolean): ShapedWord {
  let cache = shapedByFont.get(font);
  if (!cache || cache.size > CACHE_LIMIT) shapedByFont.set(font, (cache = new Map()));
  const key = (isRightToLeft ? "<" : ">") + text;
  let word = cache.get(key);
  if (!word) {
    const scale = 1000 / font.unitsPerEm;
    const run = font.layout(text, [], null, null, isRightToLeft ? "rtl" : "ltr");
    const glyphs = run.positions.map(({ xAdvance, xOffset, yOffset }, i) => ({
      glyph: run.glyphs[i]!,
      width: run.glyphs[i]!.advanceWidth * scale,
      advance: xAdvance * scale,
      dx: xOffset * scale,
      dy: yOffset * scale,
    }));
    word = { text, glyphs, width: run.advanceWidth * scale };
    cache.set(key, word);
  }
  return word;
}
