import { previewPayment, type LedgerEntry, type OpenRow } from "@daybook/core";
import { useMemo, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { RowGroup } from "../../components/Card";
import { SelectField } from "../../components/form/ChoiceFields";
import { Notice } from "../../components/Notice";
import type { Choice } from "../../components/PickerSheet";
import { dotted, Row } from "../../components/Row";
import { useAmounts } from "../../hooks/useAmounts";
import { useBook } from "../../hooks/useBook";
import { balancePhrase, lineTitle } from "../../lib/balances";
import { useTranslator } from "../../state/translator";
import { toneOf } from "../../theme";
import { MOST_LINES_LISTED } from "./SettlementCard";

interface Props {
  /** The party's open lines, without the one being edited. */
  open: OpenRow[];
  direction: LedgerEntry["direction"];
  previews?: boolean;
  /** Whether what is left over is an advance, as it is of a payment. */
  tellsOfExcess?: boolean;
}

/** The form's `settlesId`, and what its amount will settle and leave. */
export function SettlingFields({ open, direction, previews = true, tellsOfExcess }: Props): ReactNode {
  const translator = useTranslator();
  const { t, day } = translator;
  const [book, { peek }] = [useBook(), useAmounts()];
  const [typed, settlesId] = useWatch({ name: ["amountMinor", "settlesId"] });
  const amountMinor = peek(typed);
  const preview = useMemo(
    () => (previews && amountMinor ? previewPayment(open, { direction, amountMinor, settlesId }) : null),
    [previews, open, direction, amountMinor, settlesId],
  );
  const choices = open
    .filter((row) => row.open > 0 === (direction === "got"))
    .map(({ line, open: amount }): Choice<string | null> => ({
      value: line.id,
      // There may be thousands, of which the sheet shows a few, if it is opened at all.
      get label() {
        return dotted(lineTitle(translator, line), day(line.date));
      },
      get row() {
        return { subtitle: line.note, value: book.money(Math.abs(amount)) };
      },
    }));
  const hidden = (preview?.settles.length ?? 0) - MOST_LINES_LISTED;

  return (
    <>
      {choices.length > 1 && (
        <SelectField
          name="settlesId"
          label={t("ledger.against")}
          placeholder={t("ledger.oldestFirst")}
          choices={[{ value: null, label: t("ledger.oldestFirst") }, ...choices]}
        />
      )}
      {preview && (
        <RowGroup title={preview.settles.length > 0 ? t("ledger.willSettle") : undefined}>
          {preview.settles.slice(0, MOST_LINES_LISTED).map(({ line, amount, remains }) => (
            <Row
              key={line.id}
              title={lineTitle(translator, line)}
              subtitle={day(line.date)}
              value={book.money(amount)}
              caption={
                remains > 0
                  ? t("ledger.remains", { amount: book.money(remains) })
                  : t("parties.states.settled")
              }
            />
          ))}
          {hidden > 0 && <Row tone="muted" title={t("ledger.andMore", { count: hidden })} />}
          <Row
            highlighted
            title={t("ledger.balanceAfter")}
            value={balancePhrase(translator, book, preview.balance)}
            valueTone={toneOf(preview.balance)}
          />
        </RowGroup>
      )}
      {tellsOfExcess && preview && preview.excess > 0 && (
        <Notice text={t("ledger.becomesAdvance", { amount: book.money(preview.excess) })} />
      )}
    </>
  );
}
