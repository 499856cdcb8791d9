import type { Direction } from "@daybook/i18n";
import { directionOfText } from "../direction";
import { lineHeightOf } from "./look";
import type { Box, Mark, TextMark, TextStyle } from "./marks";
import { fitted } from "./measure";
import { wrap } from "./wrap";

/** A strip down the page. `x` counts from the side on which lines start. */
export interface Lane {
  x: number;
  width: number;
  align?: "start" | "center" | "end";
}

/** A part of a page, drawn from `y` down. It gives the `y` at which it ends. */
export type Block = (pen: Pen, y: number) => number;

const round = (value: number): number => Math.round(value * 100) / 100;

/** Collects one page's marks. Layout is written once, from start to end, and this mirrors it for Arabic and Urdu. */
export class Pen {
  readonly marks: Mark[] = [];

  constructor(
    private readonly pageWidth: number,
    private readonly direction: Direction,
  ) {}

  heightOf(block: Block): number {
    return block(new Pen(this.pageWidth, this.direction), 0);
  }

  /** Text that wraps. */
  text(text: string | undefined, style: TextStyle, lane: Lane, y: number, link?: string): number {
    if (!text) return y;
    const direction = directionOfText(text, this.direction);
    return wrap(text, style, lane.width).reduce(
      (top, line) => this.put({ text: line, style, direction, link }, lane, top, lineHeightOf(style)),
      y,
    );
  }

  /** A figure or a date, which shrinks rather than wraps. */
  figure(text: string, style: TextStyle, lane: Lane, y: number): number {
    const direction = directionOfText(text, this.direction);
    return this.put(
      { text, style: fitted(text, style, lane.width), direction },
      lane,
      y,
      lineHeightOf(style),
    );
  }

  rule(lane: Lane, y: number, color: string, thickness = 0.5): void {
    this.panel({ x: lane.x, y, width: lane.width, height: thickness }, color);
  }

  panel(box: Box, color: string, radius = 0): void {
    const [x, y, w, h, r] = [
      this.leftOf(box),
      box.y,
      box.width - 2 * radius,
      box.height - 2 * radius,
      radius,
    ];
    const corner = (dx: number, dy: number): string => (r ? `a${r} ${r} 0 0 1 ${dx} ${dy}` : "");
    const path =
      `M${round(x + r)} ${round(y)}h${round(w)}${corner(r, r)}v${round(h)}${corner(-r, r)}` +
      `h${round(-w)}${corner(-r, -r)}v${round(-h)}${corner(r, -r)}z`;
    this.marks.push({ kind: "shape", path, color });
  }

  /** A square grid of cells, which is never mirrored. */
  grid(box: Box, cells: readonly (readonly boolean[])[], color: string): void {
    const [left, side] = [this.leftOf(box), round(box.width / cells.length)];
    let path = "";
    cells.forEach((row, r) => {
      for (let start = row.indexOf(true); start >= 0;) {
        const gap = row.indexOf(false, start);
        const end = gap < 0 ? row.length : gap;
        const length = round((end - start) * side);
        path += `M${round(left + start * side)} ${round(box.y + r * side)}h${length}v${side}h${-length}z`;
        start = row.indexOf(true, end);
      }
    });
    this.marks.push({ kind: "shape", path, color });
  }

  image(source: string, box: Box): void {
    this.marks.push({ kind: "image", source, ...box, x: this.leftOf(box) });
  }

  private leftOf({ x, width }: Lane): number {
    return this.direction === "rtl" ? this.pageWidth - x - width : x;
  }

  private put(
    { text, style, direction, link }: Pick<TextMark, "text" | "style" | "direction" | "link">,
    lane: Lane,
    y: number,
    height: number,
  ): number {
    const isLeft = (lane.align !== "end") === (this.direction === "ltr");
    const align = lane.align === "center" ? "center" : isLeft ? "left" : "right";
    const x = this.leftOf(lane);
    this.marks.push({ kind: "text", text, style, direction, link, align, x, y, width: lane.width, height });
    return y + height;
  }
}
