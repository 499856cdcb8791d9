import { DATE_ORDERS, ENCODINGS, HEAD_SEARCH_ROWS, readDate, type Question } from "@daybook/documents/import";
import type { Translator } from "@daybook/i18n";
import type { Choice } from "../../components/PickerSheet";
import { dotted } from "../../components/Row";
import { FLOW_NAMES } from "./kinds";
import type { Source, SourceControls } from "./useSource";

/** One thing about a file that is guessed and can be corrected. */
export interface Setting {
  label: string;
  value: unknown;
  choices: Choice<unknown>[];
  choose: (value: never) => void;
}

export type Askable = Exclude<Question, "columns">;

export function layoutSettings(
  { file, reading }: Source,
  { choose }: SourceControls,
  { t }: Translator,
): Setting[] {
  const sheet: Setting = {
    label: t("imports.sheet"),
    value: reading.mapping.sheet,
    choices: file.tables.map(({ name }, value) => ({ value, label: name })),
    choose: (sheet) => choose({ sheet }),
  };
  const lines = reading.table.rows.slice(0, HEAD_SEARCH_ROWS).map(({ line, cells }, value) => ({
    value,
    label: t("imports.line", { line }),
    row: { subtitle: dotted(...cells.slice(0, 12).map(String)) },
  }));
  const headRow: Setting = {
    label: t("imports.headRow"),
    value: reading.mapping.headRow,
    choices: [{ value: null, label: t("imports.none") }, ...lines],
    choose: (headRow) => choose({ headRow }),
  };
  return file.tables.length > 1 ? [sheet, headRow] : [headRow];
}

/** The conventions that bear on this file, by the question that asks for each. */
export function formatSettings(
  { file, reading }: Source,
  { choose, chooseEncoding }: SourceControls,
  { t, day }: Translator,
): Partial<Record<Askable, Setting>> {
  const { mapping, examples, usesPositive } = reading;
  const { kind, columns } = mapping;
  const signs = kind === "transactions" ? (["in", "out"] as const) : (["out", "in"] as const);
  const settings: Record<Askable, Setting | false> = {
    encoding: file.encoding !== null && {
      label: t("imports.encoding"),
      value: file.encoding,
      choices: Object.entries(ENCODINGS).map(([name, value]) => ({
        value,
        label: t(`imports.encodings.${name as keyof typeof ENCODINGS}`),
        row: { caption: value },
      })),
      choose: chooseEncoding,
    },
    dateOrder: columns.date !== undefined && {
      label: t("imports.dateOrder"),
      value: mapping.dateOrder,
      choices: (examples.dateOrder ? reading.dateOrders : DATE_ORDERS).map((value) => {
        const meant = readDate(examples.dateOrder ?? "", value);
        return {
          value,
          label: t(`imports.dateOrders.${value}`),
          row: { subtitle: meant ? day(meant) : undefined },
        };
      }),
      choose: (dateOrder) => choose({ dateOrder }),
    },
    decimalMark: {
      label: t("imports.decimalMark"),
      value: mapping.decimalMark,
      choices: [
        { value: ".", label: t("imports.decimalPoint"), row: { subtitle: "1,250.50" } },
        { value: ",", label: t("imports.decimalComma"), row: { subtitle: "1.250,50" } },
      ],
      choose: (decimalMark) => choose({ decimalMark }),
    },
    positive: usesPositive && {
      label: t("imports.positive"),
      value: mapping.positive,
      choices: [
        ...signs.map((value) => ({ value, label: t(FLOW_NAMES[kind][value]) })),
        ...(kind === "parties" && columns.role !== undefined
          ? [{ value: "byRole", label: t("imports.byRole") }]
          : []),
      ],
      choose: (positive) => choose({ positive }),
    },
    emptyPaid: columns.paid !== undefined && {
      label: t("imports.emptyPaid"),
      value: mapping.emptyPaid,
      choices: [
        { value: "all", label: t("statuses.paid") },
        { value: "nothing", label: t("statuses.unpaid") },
      ],
      choose: (emptyPaid) => choose({ emptyPaid }),
    },
  };
  return Object.fromEntries(Object.entries(settings).filter(([, setting]) => setting));
}
