import { TRANSACTION_TYPES } from "@daybook/core";
import type { TransactionFilter } from "@daybook/store";
import type { ReactNode } from "react";
import { Chip, ChipRow } from "../../components/Chip";
import { FilterChip, SheetChip } from "../../components/FilterChip";
import { categoryChoice } from "../../components/form/CategoryField";
import { PartyPicker, useParty } from "../../components/form/PartyField";
import { PeriodChip } from "../../components/PeriodPicker";
import { optionsOf } from "../../components/Segmented";
import { useBook } from "../../hooks/useBook";
import { memoByValue } from "../../lib/memoByValue";
import { seesLedgers } from "../../navigation/tabs";
import { useTranslator } from "../../state/translator";

const STATUSES = ["unpaid", "partial", "paid"] as const;

interface Props {
  filter: TransactionFilter;
  /** Gets only the part that has changed. */
  onChange: (part: TransactionFilter) => void;
}

export const FilterChips = memoByValue(function FilterChips({ filter, onChange }: Props): ReactNode {
  const { t } = useTranslator();
  const book = useBook();
  const { types, categoryId, partyId, status } = filter;
  const party = useParty(partyId);
  const countOwnersMoney = (): void => onChange({ withoutOwnersMoney: false });
  // Those that are set are never out of sight, so the row wraps once any is.
  const isAnySet =
    Boolean(types ?? status ?? filter.from) || categoryId !== undefined || partyId !== undefined;
  return (
    <ChipRow scrolls={!isAnySet}>
      <FilterChip
        label={t("fields.type")}
        choices={optionsOf(TRANSACTION_TYPES, (type) => t(`types.${type}`))}
        value={types?.length === 1 ? types[0] : undefined}
        otherLabel={types?.map((type) => t(`types.${type}`)).join(" + ")}
        onChange={(type) => onChange({ types: type && [type] })}
      />
      <FilterChip
        label={t("fields.category")}
        choices={book.categories.map(categoryChoice)}
        value={categoryId ?? undefined}
        otherLabel={categoryId === null ? t("unnamed.category") : undefined}
        onChange={(id) => onChange({ categoryId: id })}
      />
      <PeriodChip period={filter} onChange={onChange} />
      <SheetChip
        label={t("fields.party")}
        chosen={partyId === null ? t("transactions.noParty") : party?.name}
        onRemove={() => onChange({ partyId: undefined })}
        sheet={(close) => (
          <PartyPicker
            title={t("fields.party")}
            value={partyId}
            onPick={(id) => onChange({ partyId: id })}
            onClose={close}
          />
        )}
      />
      {seesLedgers(book) && (
        <FilterChip<TransactionFilter["status"]>
          label={t("fields.status")}
          choices={optionsOf(STATUSES, (name) => t(`statuses.${name}`))}
          value={status}
          otherLabel={status && t("transactions.statusOpen")}
          onChange={(next) => onChange({ status: next })}
        />
      )}
      {filter.withoutOwnersMoney && (
        <Chip
          label={t("transactions.withoutOwnersMoney")}
          selected
          onPress={countOwnersMoney}
          onRemove={countOwnersMoney}
        />
      )}
    </ChipRow>
  );
});
