import { magnitude, may } from "@daybook/core";
import { countLines, type PartyAccount } from "@daybook/store";
import type { ReactNode } from "react";
import { MoreActions } from "../../components/MoreActions";
import { MenuSheet } from "../../components/PickerSheet";
import { useBook } from "../../hooks/useBook";
import { useRead } from "../../hooks/useRead";
import { useWrite } from "../../hooks/useWrite";
import { useNavigator } from "../../navigation/useNavigator";
import { confirm } from "../../state/overlays";
import { useTranslator } from "../../state/translator";

interface Props {
  party: PartyAccount;
  onGone: () => void;
}

function Actions({ party, onClose, onGone }: Props & { onClose: () => void }): ReactNode {
  const { t } = useTranslator();
  const [book, write, { push }] = [useBook(), useWrite(), useNavigator()];
  const { id: partyId, name, role, balance, oldestDue, archived } = party;
  const isUnused = useRead([partyId], (db) => countLines(db, book.id, partyId)).data === 0;
  const [mayTrade, mayEnter, mayEdit] = [
    may(book.access, "create", "transaction"),
    may(book.access, "create", "ledgerEntry"),
    may(book.access, "update", "party"),
  ];
  const [sells, buys, isOwing] = [role !== "supplier", role !== "customer", oldestDue !== null];

  async function toggleArchived(): Promise<void> {
    const question = {
      title: t("parties.archiveTitle", { name }),
      message: t("parties.archiveHint", { amount: book.money(magnitude(balance)) }),
      confirmLabel: t("common.archive"),
    };
    if (!archived && balance !== 0n && !(await confirm(question))) return;
    await write(
      (writer) => writer.update("party", book.id, partyId, { archived: !archived }),
      t(archived ? "common.restored" : "common.archived"),
    );
  }
  async function remove(): Promise<void> {
    if (await write((writer) => writer.remove("party", book.id, [partyId]), t("common.deleted"))) onGone();
  }

  return (
    <MenuSheet
      title={name}
      onClose={onClose}
      items={[
        mayTrade &&
          role === "both" && {
            label: t("ledger.addPurchase"),
            icon: "add",
            onPress: () => push("Transaction", { partyId, type: "costOfSales" }),
          },
        mayTrade &&
          sells && {
            label: t("kinds.saleReturn"),
            icon: "restore",
            onPress: () => push("Transaction", { partyId, type: "sale", flag: "return" }),
          },
        mayTrade &&
          buys && {
            label: t("kinds.purchaseReturn"),
            icon: "restore",
            onPress: () => push("Transaction", { partyId, type: "costOfSales", flag: "return" }),
          },
        mayEnter &&
          balance !== 0n &&
          (!isOwing || role === "both") && {
            label: t("ledger.refundAdvance"),
            icon: "move",
            onPress: () => push("Entry", { partyId, kind: "refund" }),
          },
        mayTrade &&
          isOwing && {
            label: t("ledger.discount"),
            icon: "discount",
            onPress: () => push("Forgive", { partyId, how: "discount" }),
          },
        mayTrade &&
          balance > 0n && {
            label: t("ledger.writeOff"),
            icon: "writeOff",
            onPress: () => push("Forgive", { partyId, how: "writeOff" }),
          },
        may(book.access, "update", "ledgerEntry") && {
          label: t("parties.merge"),
          icon: "merge",
          onPress: () => push("Merge", { id: partyId }),
        },
        mayEdit && {
          label: t(archived ? "common.restore" : "common.archive"),
          icon: "archive",
          onPress: toggleArchived,
        },
        mayEdit &&
          isUnused && { label: t("common.delete"), icon: "delete", destructive: true, onPress: remove },
      ]}
    />
  );
}

export const PartyMenu = (props: Props): ReactNode => (
  <MoreActions menu={(close) => <Actions {...props} onClose={close} />} />
);
