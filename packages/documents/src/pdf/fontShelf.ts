import { Refusal, type Language } from "@daybook/core";
import { create, type Font } from "fontkit";
import type { Printout } from "../pages/marks";
import { faceOf, FAMILIES, familiesFor, type Face, type Family, type FontSource } from "./faces";

/** Joiners, direction marks and variation selectors, which draw nothing. */
const INVISIBLE = /\p{Default_Ignorable_Code_Point}/u;

/** Fetches each font when a letter first needs it, and remembers which font draws which letter. */
export class FontShelf {
  private readonly fonts = new Map<Face, Font>();
  private readonly choices = new Map<Family[], Map<string, Family | null>>();

  constructor(private readonly source: FontSource) {}

  /** Fetches what the pages need, and gives the letters that no font has. */
  async prepare({ pages, language }: Printout): Promise<string[]> {
    const [regular, bold] = [new Set<string>(), new Set<string>()];
    for (const mark of pages.flat()) {
      if (mark.kind === "text")
        for (const letter of mark.text) (mark.style.bold ? bold : regular).add(letter);
    }
    const missing: string[] = [];
    for (const letter of new Set([...regular, ...bold])) {
      if (INVISIBLE.test(letter)) continue;
      const family = await this.choose(letter, language);
      if (!family) missing.push(letter);
      else if (bold.has(letter)) await this.load(faceOf(family, true));
    }
    return missing;
  }

  familyOf(letter: string, language: Language): Family | null | undefined {
    return this.choices.get(familiesFor(language))?.get(letter);
  }

  font(face: Face): Font {
    return this.fonts.get(face)!;
  }

  private async choose(letter: string, language: Language): Promise<Family | null> {
    let chosen = this.familyOf(letter, language);
    if (chosen !== undefined) return chosen;
    const families = familiesFor(language);
    chosen = null;
    for (const family of families.filter((name) => FAMILIES[name].test(letter))) {
      if ((await this.load(faceOf(family, false))).hasGlyphForCodePoint(letter.codePointAt(0)!)) {
        chosen = family;
        break;
      }
    }
    this.choices.set(families, (this.choices.get(families) ?? new Map()).set(letter, chosen));
    return chosen;
  }

  private async load(face: Face): Promise<Font> {
    if (!this.fonts.has(face)) {
      try {
        this.fonts.set(face, create(await this.source(face)) as Font);
      } catch {
        throw new Refusal("fontsUnavailable");
      }
    }
    return this.font(face);
  }
}
