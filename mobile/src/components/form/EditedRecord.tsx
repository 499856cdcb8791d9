import { newId } from "@daybook/core";
import type { Db, Writer } from "@daybook/store";
import { useState, type ReactNode } from "react";
import { useBook } from "../../hooks/useBook";
import { useRead } from "../../hooks/useRead";
import { useWrite } from "../../hooks/useWrite";
import { useTranslator } from "../../state/translator";
import { Button } from "../Button";
import { RecordScreen } from "../layout/RecordScreen";

/** What a form edits: a stored record, or with `stored` null a new one. */
export interface Edited<T> {
  stored: T | null;
  ids: { id: string; bookId: string };
}

interface EditedRecordProps<T> {
  id: string | undefined;
  find: (db: Db, bookId: string, id: string) => Promise<T | null>;
  form: (edited: Edited<T>) => ReactNode;
}

/** Loads the record with `id` for its form. Without an id the form starts at once, on a new record. */
export function EditedRecord<T>({ id, find, form }: EditedRecordProps<T>): ReactNode {
  const bookId = useBook().id;
  const [freshId] = useState(newId);
  const query = useRead([id], (db) => find(db, bookId, id!), { enabled: Boolean(id) });
  if (!id) return form({ stored: null, ids: { id: freshId, bookId } });
  return (
    <RecordScreen query={query} holds>
      {(stored) => form({ stored, ids: { id, bookId } })}
    </RecordScreen>
  );
}

/** Deletes with an Undo, and then leaves the screen. */
export function DeleteButton({
  remove,
  onDeleted,
}: {
  remove: (writer: Writer) => Promise<void>;
  onDeleted: () => void;
}): ReactNode {
  const { t } = useTranslator();
  const write = useWrite();
  return (
    <Button
      label={t("common.delete")}
      icon="delete"
      variant="negative"
      onPress={async () => (await write(remove, t("common.deleted"))) && onDeleted()}
    />
  );
}
