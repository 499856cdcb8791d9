/** Sizes in points. */
export const PAPER_SIZES = { a4: { width: 595, height: 842 }, letter: { width: 612, height: 792 } };

export type Paper = keyof typeof PAPER_SIZES;

const LETTER_REGIONS = "BZ CA CL CO CR DO GT MX NI PA PH PR SV US VE".split(" ");

export const paperOf = (region: string | null | undefined): Paper =>
  LETTER_REGIONS.includes(region ?? "") ? "letter" : "a4";
