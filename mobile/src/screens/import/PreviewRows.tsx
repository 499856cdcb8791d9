import {
  entryKind,
  flowOf,
  transactionKind,
  type ImportRow,
  type PlannedRow,
  type RejectedRow,
} from "@daybook/core";
import { rejectionReason, type Reading } from "@daybook/documents/import";
import type { Translator } from "@daybook/i18n";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Badge } from "../../components/Chip";
import { dotted } from "../../components/Row";
import { Text } from "../../components/Text";
import { useBook, type OpenBook } from "../../hooks/useBook";
import { useTranslator } from "../../state/translator";
import { toneOf } from "../../theme";

const TONES = { new: "positive", updated: "accent", duplicate: "muted" } as const;

function describe(
  row: ImportRow,
  { t, day }: Translator,
  { money }: OpenBook,
): [title: string, subtitle: string] {
  if (row.entity === "party") {
    const side = row.opening && t(row.opening.direction === "gave" ? "figures.toCollect" : "figures.toPay");
    return [row.party, dotted(row.role && t(`roles.${row.role}`), row.details.contact, side)];
  }
  const due = row.dueDate && t("documents.labelled", { label: t("fields.dueDate"), value: day(row.dueDate) });
  if (row.entity === "ledgerEntry")
    return [row.party, dotted(day(row.date), t(`kinds.${entryKind(row)}`), row.reference, row.note, due)];
  const kind = t(`kinds.${transactionKind(row)}`);
  const paid =
    row.paidMinor !== null &&
    t("documents.labelled", { label: t("fields.paid"), value: money(row.paidMinor) });
  const [title, ...rest] = [row.note, row.party, row.category, kind].filter(Boolean);
  return [title!, dotted(day(row.date), ...new Set(rest), row.reference, paid, due)];
}

function Frame({ title, children, end }: { title: string; children: ReactNode; end: ReactNode }): ReactNode {
  return (
    <View className="mx-4 flex-row gap-3 border-b border-line py-2.5">
      <View className="flex-1">
        <Text numberOfLines={2}>{title}</Text>
        {children}
      </View>
      <View className="max-w-[55%] items-end gap-1">{end}</View>
    </View>
  );
}

export function PlannedLine({ planned: { row, status, saved } }: { planned: PlannedRow }): ReactNode {
  const translator = useTranslator();
  const book = useBook();
  const [title, subtitle] = describe(row, translator, book);
  // A ledger line or a balance has its direction in words.
  const isSigned = row.entity === "transaction";
  const flow = flowOf(row);
  const end = (
    <>
      {flow !== 0 && (
        <Text look="strong" tone={!saved ? "muted" : isSigned ? toneOf(flow) : "plain"} align="end" tabular>
          {isSigned ? book.money(flow, { signed: true }) : book.money(Math.abs(flow))}
        </Text>
      )}
      <Badge label={translator.t(`imports.status.${status}`)} tone={TONES[status]} />
    </>
  );
  return (
    <Frame title={title} end={end}>
      <Text look="small" tone="muted" numberOfLines={3}>
        {subtitle}
      </Text>
    </Frame>
  );
}

export function RejectedLine({
  rejected,
  readings,
}: {
  rejected: RejectedRow;
  readings: Reading[];
}): ReactNode {
  const translator = useTranslator();
  const { t } = translator;
  const { records, table } = readings.find(({ mapping }) => mapping.kind === rejected.kind)!;
  const cells = records.find(({ line }) => line === rejected.line)!.cells;
  return (
    <Frame
      title={dotted(readings.length > 1 && table.name, t("imports.line", { line: rejected.line }))}
      end={<Badge label={t("imports.status.rejected")} tone="negative" />}
    >
      <Text look="small" tone="negative">
        {rejectionReason(rejected, translator)}
      </Text>
      <Text look="small" tone="muted" numberOfLines={1}>
        {dotted(...cells.slice(0, 12).map(String))}
      </Text>
    </Frame>
  );
}
