import { personalBookId } from "@daybook/core";
import { createBook, holdsAmounts, listBooks, listRecords, type Db, type Store } from "@daybook/store";
import { copyBooks, type OnProgress } from "@daybook/store/backup";
import { useAccounts } from "../state/accounts";
import { useSettings } from "../state/settings";
import { storeOf } from "../state/stores";
import { useTranslator } from "../state/translator";
import { countUnsent, eraseCopy } from "./account";
import { syncSoon } from "./sync";

/** Whose books were open before the sign-in. Null is the guest. */
const formerUserId = (): string | null => useAccounts.getState().covered.at(-1)?.id ?? null;

async function namesOfBooksInUse(db: Db): Promise<string[]> {
  const names: string[] = [];
  for (const { id, name, kind, sample, access } of await listBooks(db)) {
    if (sample || access.role !== "owner") continue;
    const isInUse =
      kind === "business" || (await holdsAmounts(db, id)) || (await listRecords(db, "party", id)).length > 0;
    if (isInUse) names.push(name);
  }
  return names;
}

/** The names of the books that "Upload this data" would bring. */
export async function booksToUpload(): Promise<string[]> {
  if (!useAccounts.getState().isArriving) return [];
  return (await storeOf(formerUserId())).read(namesOfBooksInUse);
}

/** Brings the books that were open before into the account, from where they sync. */
export async function uploadBooks(store: Store, onProgress: OnProgress): Promise<void> {
  const userId = formerUserId();
  const former = await storeOf(userId);
  await former.read((db) => store.write((writer) => copyBooks(db, writer, onProgress)));
  syncSoon();
  // Left in place, the books would still show after a sign-out that keeps no copy.
  if (userId === null || (await countUnsent(userId)) === 0) await eraseCopy(userId);
}

/** Makes the account ready for use. Its store must have synced, so that it is known what the account holds. */
export async function settleIn(store: Store): Promise<void> {
  await store.write(async (writer) => {
    if ((await listBooks(writer.db)).some(({ kind, sample }) => kind === "personal" && !sample)) return;
    await createBook(writer, {
      id: personalBookId(store.userId!),
      kind: "personal",
      name: useTranslator.getState().t("books.personal"),
      currency: useSettings.getState().currency,
    });
  });
  useAccounts.setState({ isArriving: false });
}
