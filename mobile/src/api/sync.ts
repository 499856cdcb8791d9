import { Refusal } from "@daybook/core";
import type { Store } from "@daybook/store";
import { startSync, type Sync, type SyncStatus } from "@daybook/store/sync";
import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";
import { create } from "zustand";
import { getApi } from "./client";
import { retrySlot } from "./slots";

const PATIENCE_MS = 10_000;

// NetInfo would otherwise ask a Google address whether there is internet. Only the user's own server matters.
NetInfo.configure({ reachabilityShouldRun: () => false });

const useStatus = create<{ status: SyncStatus | null }>(() => ({ status: null }));

/** Null for a guest. */
export const useSyncStatus = (): SyncStatus | null => useStatus(({ status }) => status);

async function start(store: Store): Promise<Sync> {
  const sync = await startSync({ store, api: await getApi(), retry: retrySlot(store.userId!) });
  const publish = (): void => useStatus.setState({ status: sync.status.get() });
  const resumes = AppState.addEventListener("change", (state) => void (state === "active" && sync.now()));
  const stopWatching = sync.status.subscribe(publish);
  const stopListening = NetInfo.addEventListener(() => void sync.now());
  publish();
  return {
    ...sync,
    stop() {
      resumes.remove();
      stopWatching();
      stopListening();
      useStatus.setState({ status: null });
      return sync.stop();
    },
  };
}

let current: Promise<Sync | null> = Promise.resolve(null);

/** Keeps this account's store in step from now on, or with null none. The last one has stopped when it resolves. */
export async function syncOnly(store: Store | null): Promise<void> {
  const stopped = current.then((sync) => sync?.stop()).catch(() => undefined);
  await (current = stopped.then(() => (store?.userId ? start(store) : null)));
}

/** Fetches what a call to the server has just changed, without waiting for it. */
export const syncSoon = (): void => void current.then((sync) => sync?.now());

/** Syncs at once, or throws why not. It waits past ten seconds only for a transfer that is moving. */
export async function syncNow(): Promise<void> {
  const sync = await current;
  if (!sync) throw new Refusal("signInAgain");
  let timer: ReturnType<typeof setTimeout> | undefined;
  const silence = new Promise<Pick<SyncStatus, "failure">>((resolve) => {
    timer = setTimeout(() => sync.status.get().progress || resolve({ failure: "offline" }), PATIENCE_MS);
  });
  const { failure } = await Promise.race([sync.now(), silence]);
  clearTimeout(timer);
  if (failure) throw new Refusal(failure);
}
