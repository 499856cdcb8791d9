import {
  checkCurrency,
  checkHappenedOn,
  fields,
  parseOrRefuse,
  Refusal,
  type Day,
  type DecimalMark,
  type ImportKind,
  type PartyRole,
} from "@daybook/core";
import { UNDECODED } from "../files/open";
import { textOf, type Cell, type TableRow } from "../files/table";
import type { Columns, Field } from "../mapping/fields";
import { opposite, wordedSide, type Positive, type Signs } from "../mapping/signs";
import { currencyInHead, isBlankAmount, readAmount, type Amount, type Side } from "../values/amounts";
import { readDate, type DateOrder } from "../values/dates";
import type { Wording } from "../words/vocabulary";

/** All that has been decided for the whole file. */
export interface Layout {
  kind: ImportKind;
  heads: string[];
  columns: Columns;
  wording: Wording;
  currency: string;
  today: Day;
  dateOrder: DateOrder;
  decimalMark: DecimalMark;
  signs: Signs;
  positive: Positive;
  emptyPaid: "all" | "nothing";
}

export interface Movement {
  side: Side;
  amountMinor: number;
}

type TextSchema = Parameters<typeof parseOrRefuse<string | null>>[0];

/** Reads the fields of one row. Each method throws a `Refusal` that names the field. */
export class RowCells {
  constructor(
    readonly row: TableRow,
    readonly layout: Layout,
  ) {}

  cell(field: Field): Cell {
    return this.row.cells[this.layout.columns[field] ?? -1] ?? "";
  }

  raw(field: Field): string {
    return textOf(this.cell(field));
  }

  refuse(code: string, field: Field): never {
    throw new Refusal(code, { value: this.raw(field).slice(0, 60) }, field);
  }

  inField<T>(field: Field, read: () => T): T {
    try {
      return read();
    } catch (error) {
      throw error instanceof Refusal ? new Refusal(error.code, error.values, field) : error;
    }
  }

  text(field: Field, schema: TextSchema, text = this.raw(field)): string {
    if (text.includes(UNDECODED)) this.refuse("textUndecoded", field);
    return text && this.inField(field, () => parseOrRefuse(schema, text)!);
  }

  name(field: "party" | "category"): string {
    return this.raw(field) === "-" ? "" : this.text(field, fields.name);
  }

  /** The description and the note as one text, with neither said twice. */
  note(): string {
    const [description, note] = [this.raw("description"), this.raw("note")];
    const isSaid = (text: string, other: string): boolean =>
      other.includes(text) || (text === "-" && other !== "");
    const text = isSaid(note, description)
      ? description
      : isSaid(description, note)
        ? note
        : `${description} · ${note}`;
    return this.text("note", fields.note, text);
  }

  day(field: Field): Day | null {
    if (/^[-–—]?$/.test(this.raw(field))) return null;
    return readDate(this.cell(field), this.layout.dateOrder) ?? this.refuse("cellNotDate", field);
  }

  /** The day on which it happened. */
  date(): Day {
    const day = this.day("date") ?? this.refuse("dateMissing", "date");
    checkHappenedOn(day, this.layout.today, "date");
    return day;
  }

  /** Null for an empty cell. */
  amount(field: Field): Amount | null {
    if (isBlankAmount(this.cell(field))) return null;
    const { decimalMark, currency, heads, columns } = this.layout;
    return this.inField(field, () => {
      checkCurrency(this.raw("currency") || (currencyInHead(heads[columns[field]!] ?? "") ?? ""), currency);
      return readAmount(this.cell(field), decimalMark, currency);
    });
  }

  private signedSide({ negative, side }: Amount, role: PartyRole | null): Side {
    const { signs, columns, kind, wording, positive } = this.layout;
    const turned = (plain: Side): Side => (negative ? opposite(plain) : plain);
    if (side) return side;
    if (signs.unmarked) return signs.unmarked;
    if (signs.positive) {
      return turned(positive === "in" || (positive === "byRole" && role === "supplier") ? "credit" : "debit");
    }
    if (signs.toldBy === "signs") return turned("credit");
    const field = columns.direction === undefined ? "type" : "direction";
    const worded = wordedSide(this.row.cells, columns, kind, wording);
    if (!worded) this.refuse(this.raw(field) ? "directionUnknown" : "directionMissing", field);
    if (signs.toldBy === "either" && turned(worded) !== turned("credit"))
      this.refuse("signContradicts", field);
    return turned(worded);
  }

  /** The row's amounts that are not zero, each with its side. */
  movements(role: PartyRole | null = null): Movement[] {
    const { debitsAreNegative, creditsAreNegative } = this.layout.signs;
    return (["amount", "debit", "credit"] as const).flatMap((field) => {
      const amount = this.amount(field);
      if (!amount?.minor) return [];
      if (field === "amount") return { side: this.signedSide(amount, role), amountMinor: amount.minor };
      const isReversed = amount.negative !== (field === "debit" ? debitsAreNegative : creditsAreNegative);
      return { side: isReversed ? opposite(field) : field, amountMinor: amount.minor };
    });
  }

  /** For a row that must move some money. */
  someMovements(): Movement[] {
    const movements = this.movements();
    if (movements.length > 0) return movements;
    const isZero = (["amount", "debit", "credit"] as const).some((field) => this.amount(field));
    return this.refuse(isZero ? "amountNotPositive" : "amountMissing", "amount");
  }
}
