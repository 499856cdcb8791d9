import type { Language } from "@daybook/core";
import type { Direction } from "@daybook/i18n";

/** Points, from the page's top left corner. */
export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface TextStyle {
  size: number;
  bold: boolean;
  color: string;
}

/** One line of text, centred on its box's height. */
export interface TextMark extends Box {
  kind: "text";
  text: string;
  style: TextStyle;
  align: "left" | "center" | "right";
  direction: Direction;
  link?: string;
}

/** A filled SVG path. */
export interface ShapeMark {
  kind: "shape";
  path: string;
  color: string;
}

export interface ImageMark extends Box {
  kind: "image";
  /** A data URI. */
  source: string;
}

export type Mark = TextMark | ShapeMark | ImageMark;

/** A report laid out on paper. A back end has only to draw each mark where it says. */
export interface Printout {
  title: string;
  language: Language;
  width: number;
  height: number;
  pages: Mark[][];
}
