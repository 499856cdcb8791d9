import type { TextStyle } from "./marks";

export const INK = "#23262d";
const MUTED = "#5d626a";
export const HAIRLINE = "#dfe1e5";
export const AMBER = "#f5a623";
export const AMBER_TINT = "#fdeecf";
export const PANEL = "#f7f6f2";

export const MARGIN = 42;

const style = (size: number, color = INK, bold = false): TextStyle => ({ size, color, bold });

export const TYPE = {
  title: style(19, INK, true),
  business: style(15, INK, true),
  name: style(12, INK, true),
  result: style(17, INK, true),
  figure: style(12),
  body: style(9.5),
  strong: style(9.5, INK, true),
  quiet: style(9, MUTED),
  small: style(8, MUTED),
  head: style(8, MUTED, true),
};

/** Tall enough for Arabic and Indic marks above and below the line. */
export const lineHeightOf = ({ size }: TextStyle): number => size * 1.45;
