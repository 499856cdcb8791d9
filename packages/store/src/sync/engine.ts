import { Refusal } from "@daybook/core";
import type { Store } from "../store";
import type { Api } from "./api";
import type { Progress } from "./calls";
import { exchangeChanges } from "./exchange";
import { countNotSaved } from "./not-saved";
import { countPending } from "./outbox";
import { signal, type Watched } from "./signal";
import { readSlot, type Slot } from "./slot";

const AFTER_CHANGE_MS = 300;
const POLL_MS = 15_000;
const FIRST_RETRY_MS = 5_000;
const LAST_RETRY_MS = 300_000;

export interface SyncStatus {
  /** The one word for it. `pending` goes before `offline`, which `failure` then still tells. */
  state: "synced" | "pending" | "offline" | "syncing" | "needsSignIn";
  pending: number;
  notSaved: number;
  /** Why the last try failed, as a refusal's code: `offline`, `storageFull`, `serverFault` and so on. */
  failure: string | null;
  /** Set while a transfer takes more than one request. */
  progress: Progress | null;
  /** When this device last had everything. Null before its first whole sync. */
  lastSyncAt: string | null;
}

export interface Sync {
  status: Watched<SyncStatus>;
  /** Syncs at once, whatever the back-off: for the button, a resume, or a change of connectivity. Never throws. */
  now: () => Promise<SyncStatus>;
  /** Resolves once the request under way has been stored, after which the store may be closed. */
  stop: () => Promise<void>;
}

export interface SyncOptions {
  /** The signed-in user's own. */
  store: Store;
  api: Api;
  /** Where this account's retry state is kept. */
  retry: Slot;
  /** Whether it runs by itself: at the start, after a change, periodically, and after a failure. */
  automatic?: boolean;
}

interface RetryState {
  failures: number;
  batchSize: number;
  lastSyncAt: string | null;
}

const retryDelay = (failures: number): number =>
  Math.min(LAST_RETRY_MS, FIRST_RETRY_MS * 2 ** (failures - 1));

type Facts = Omit<SyncStatus, "state"> & { hasTried: boolean };

function stateOf({ pending, failure, progress, hasTried }: Facts): SyncStatus["state"] {
  if (failure === "signInAgain") return "needsSignIn";
  if (pending > 0) return "pending";
  if (failure) return "offline";
  return progress || !hasTried ? "syncing" : "synced";
}

/** Keeps an account's store and its server in step, until it is stopped. */
export async function startSync({ store, api, retry: slot, automatic = true }: SyncOptions): Promise<Sync> {
  const retry: RetryState = { failures: 0, batchSize: 1_000, lastSyncAt: null, ...(await readSlot(slot)) };
  const readCounts = (): Promise<Pick<Facts, "pending" | "notSaved">> =>
    store.read(async (db) => ({ pending: await countPending(db), notSaved: await countNotSaved(db) }));
  let facts: Facts = {
    ...(await readCounts()),
    failure: null,
    progress: null,
    lastSyncAt: retry.lastSyncAt,
    hasTried: false,
  };
  const statusOf = ({ hasTried, ...shown }: Facts): SyncStatus => ({ state: stateOf(facts), ...shown });
  const status = signal(statusOf(facts));
  const update = (news: Partial<Facts>): void => status.set(statusOf((facts = { ...facts, ...news })));

  let isStopped = false;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let running: Promise<void> | undefined;
  let next: Promise<SyncStatus> | undefined;

  function schedule(delay: number): void {
    clearTimeout(timer);
    if (automatic && !isStopped) timer = setTimeout(now, delay);
  }

  async function attempt(): Promise<void> {
    clearTimeout(timer);
    const failure = await exchangeChanges({
      store,
      connection: api.connection,
      pace: retry,
      report: (progress) => update({ progress, failure: null }),
      isStopped: () => isStopped,
    }).then(
      () => null,
      (error: unknown) => (error instanceof Refusal ? error.code : (console.error(error), "unexpected")),
    );
    if (isStopped) return;
    retry.failures = failure ? retry.failures + 1 : 0;
    if (!failure) retry.lastSyncAt = new Date().toISOString();
    // Neither is worth failing for: the retry state is only a hint, and the counts are read again at each write.
    await slot.write(JSON.stringify(retry)).catch(() => undefined);
    const counts = await readCounts().catch(() => undefined);
    update({ ...counts, failure, progress: null, lastSyncAt: retry.lastSyncAt, hasTried: true });
    if (failure) schedule(retryDelay(retry.failures));
    else schedule(facts.pending > 0 ? AFTER_CHANGE_MS : POLL_MS);
  }

  /** A sync under way may have passed what the caller is waiting for, so one more follows it. */
  async function now(): Promise<SyncStatus> {
    if (running) return (next ??= running.then(() => ((next = undefined), now())));
    if (!isStopped) await (running = attempt().finally(() => (running = undefined)));
    return status.get();
  }

  async function noticeWrite(): Promise<void> {
    const before = facts.pending;
    update(await readCounts());
    if (facts.pending > before && !running && !facts.failure) schedule(AFTER_CHANGE_MS);
  }

  function noticeAccount(): void {
    if (facts.failure === "signInAgain" && api.account.get()?.needsSignIn === false) schedule(0);
  }

  const subscriptions = [
    store.subscribe(() => void noticeWrite().catch(() => undefined)),
    api.account.subscribe(noticeAccount),
  ];
  schedule(0);

  return {
    status,
    now,
    async stop() {
      isStopped = true;
      clearTimeout(timer);
      for (const unsubscribe of subscriptions) unsubscribe();
      await running;
    },
  };
}
