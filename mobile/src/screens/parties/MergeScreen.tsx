import { sumOf } from "@daybook/core";
import { countLines, findParty, mergedParty, mergeParties, type Db, type PartyAccount } from "@daybook/store";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { RowGroup } from "../../components/Card";
import { useFormOf } from "../../components/form/Form";
import { FormScreen } from "../../components/form/FormScreen";
import { PartyField } from "../../components/form/PartyField";
import { Notice } from "../../components/Notice";
import { dotted } from "../../components/Row";
import { useBook } from "../../hooks/useBook";
import { useRead } from "../../hooks/useRead";
import { useStore } from "../../hooks/useStore";
import { writeWithUndo } from "../../hooks/useWrite";
import { useTranslator } from "../../state/translator";
import { PartyItem } from "./PartyItem";

type Counted = PartyAccount & { lines: number };

async function readCounted(db: Db, bookId: string, id: string | null): Promise<Counted | null> {
  const party = id ? await findParty(db, bookId, id) : null;
  return party && { ...party, lines: await countLines(db, bookId, party.id) };
}

function Preview({ kept, merged }: Record<"kept" | "merged", Counted>): ReactNode {
  const { t } = useTranslator();
  const both = [kept, merged];
  const result = {
    ...kept,
    ...mergedParty(kept, merged),
    balance: sumOf(both, ({ balance }) => balance),
    lines: kept.lines + merged.lines,
  };
  const itemOf = (party: Counted): ReactNode => (
    <PartyItem
      key={party.id}
      party={party}
      badge={null}
      subtitle={dotted(t(`roles.${party.role}`), party.contact, t("parties.lines", { count: party.lines }))}
    />
  );
  return (
    <>
      <RowGroup>{both.map(itemOf)}</RowGroup>
      <RowGroup title={t("parties.afterMerge")}>{itemOf(result)}</RowGroup>
      <Notice text={t("parties.mergeHint", { kept: kept.name, merged: merged.name })} />
    </>
  );
}

/** Merges another party into the one with this id. */
export function MergeScreen({ id }: { id: string }): ReactNode {
  const { t } = useTranslator();
  const [book, store] = [useBook(), useStore()];
  const form = useFormOf<{ partyId: string | null }>({ partyId: null });
  const otherId = useWatch({ control: form.control, name: "partyId" });
  const [kept, merged] =
    useRead([id, otherId], async (db) => [
      await readCounted(db, book.id, id),
      await readCounted(db, book.id, otherId),
    ]).data ?? [];
  return (
    <FormScreen
      title={t("parties.merge")}
      form={form}
      saveLabel={t("parties.mergeAction")}
      onSave={({ partyId }) =>
        writeWithUndo(store, t("parties.merged"), (writer) => mergeParties(writer, book.id, id, partyId!))
      }
    >
      <PartyField label={t("parties.mergeWith")} exceptId={id} required />
      {kept && merged && <Preview kept={kept} merged={merged} />}
    </FormScreen>
  );
}
