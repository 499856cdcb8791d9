import { may, type Transaction } from "@daybook/core";
import { moveTransaction } from "@daybook/store";
import { useState, type ReactNode } from "react";
import { RowGroup } from "../../components/Card";
import { PickerSheet } from "../../components/PickerSheet";
import { Row } from "../../components/Row";
import { useActiveBooks, useBook } from "../../hooks/useBook";
import { useWrite } from "../../hooks/useWrite";
import { ownsBook } from "../../navigation/route";
import { useNavigator } from "../../navigation/useNavigator";
import { useTranslator } from "../../state/translator";
import { bookChoice } from "../books/BookSwitcher";

/** What can be done with a stored transaction, besides editing it. */
export function TransactionActions({
  transaction: { id },
  onGone,
}: {
  transaction: Transaction;
  onGone: () => void;
}): ReactNode {
  const { t } = useTranslator();
  const [book, write, { replace }] = [useBook(), useWrite(), useNavigator()];
  const [isMoving, setMoving] = useState(false);
  const mayDelete = may(book.access, "delete", "transaction");
  const targets = useActiveBooks().filter(
    (other) =>
      other.id !== book.id &&
      other.currency === book.currency &&
      other.sample === book.sample &&
      may(other.access, "create", "transaction"),
  );

  async function move(toId: string): Promise<void> {
    const message = t("transactions.moved", { name: targets.find((target) => target.id === toId)!.name });
    if (await write((writer) => moveTransaction(writer, book.id, id, toId), message)) onGone();
  }
  async function remove(): Promise<void> {
    if (await write((writer) => writer.remove("transaction", book.id, [id]), t("transactions.deleted")))
      onGone();
  }

  return (
    <>
      <RowGroup>
        {may(book.access, "create", "transaction") && (
          <Row
            icon="duplicate"
            title={t("transactions.duplicate")}
            onPress={() => replace("Transaction", { copyOf: id })}
          />
        )}
        {ownsBook(book) && targets.length > 0 && (
          <Row icon="move" title={t("transactions.move")} onPress={() => setMoving(true)} />
        )}
        {mayDelete && <Row icon="delete" tone="negative" title={t("common.delete")} onPress={remove} />}
      </RowGroup>
      {isMoving && (
        <PickerSheet
          title={t("transactions.move")}
          choices={targets.map(bookChoice)}
          onPick={move}
          onClose={() => setMoving(false)}
        />
      )}
    </>
  );
}
