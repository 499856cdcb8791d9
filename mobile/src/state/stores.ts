import { openStore, type Store } from "@daybook/store";
import { deleteDatabase, openDatabase } from "../platform/database";
import { useTranslator } from "./translator";

const open = new Map<string | null, Promise<Store>>();

/** The store of an account, or with null the guest's. Each is opened once and stays open. */
export function storeOf(userId: string | null): Promise<Store> {
  if (!open.has(userId)) {
    const opening = openDatabase(userId).then((driver) =>
      openStore(driver, { userId, presetName: (preset) => useTranslator.getState().t(`presets.${preset}`) }),
    );
    open.set(userId, opening);
    opening.catch(() => open.delete(userId));
  }
  return open.get(userId)!;
}

/** Erases a database from this device. It must not be the one on screen. */
export async function eraseStore(userId: string | null): Promise<void> {
  const store = await storeOf(userId);
  open.delete(userId);
  await store.close();
  await deleteDatabase(userId);
}
