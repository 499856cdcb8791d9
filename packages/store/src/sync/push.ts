import { Refusal, type PushAnswer, type WireChange } from "@daybook/core";
import type { AxiosResponse } from "axios";
import type { Db } from "../database/driver";
import { applyPushAnswer } from "./apply";
import { newsOf, pacedCall, pause, SMALLEST_BATCH, type Exchange } from "./calls";
import { nextBatch, wireChangesOf, type Queued } from "./outbox";
import { readState, type SyncState } from "./state";

/** Lets a large request leave before the device turns to other work. */
const LEAVING_MS = 30;

interface Parcel {
  batch: Queued[];
  changes: WireChange[];
  isFull: boolean;
}

async function pack(db: Db, size: number, after?: Queued): Promise<Parcel> {
  const batch = await nextBatch(db, size, after);
  return { batch, changes: await wireChangesOf(db, batch), isFull: batch.length === size };
}

function send(
  exchange: Exchange,
  { deviceId, cursor: since }: SyncState,
  parcel: Parcel,
): Promise<AxiosResponse> {
  const request = { method: "post", url: "/sync/push", data: { deviceId, since, changes: parcel.changes } };
  const response = pacedCall(exchange, request, () => parcel.isFull);
  // It may fail before it is awaited.
  response.catch(() => undefined);
  return response;
}

/** A record's next change is based on the version that the answer to its last one brings. */
function canFollow(earlier: Parcel, later: Parcel): boolean {
  const ids = new Set(earlier.batch.map(({ recordId }) => recordId));
  return later.batch.length > 0 && !later.batch.some(({ recordId }) => ids.has(recordId));
}

/**
 * Sends batches from the start of the queue, for as long as one can follow another, and tells `sent` how many changes
 * the server has dealt with. Each is read, and each answer stored, while the server works, but only one is ever under way.
 */
export async function pushBatches(
  exchange: Exchange,
  sent: (count: number) => Promise<unknown>,
): Promise<void> {
  const { store, pace } = exchange;
  const first = await store.write(async ({ db }) => ({
    state: await readState(db),
    parcel: await pack(db, pace.batchSize),
  }));
  let { parcel } = first;
  let asked: Promise<AxiosResponse> | undefined = send(exchange, first.state, parcel);
  while (asked) {
    const { batch } = parcel;
    const next = await store.read((db) => pack(db, pace.batchSize, batch.at(-1)));
    const response: AxiosResponse = await asked;
    if (response.status === 413 && batch.length > SMALLEST_BATCH) return;
    const answer = await newsOf<PushAnswer>(exchange, response);
    if (!answer) return;
    if (answer.accepted.length + answer.rejected.length !== batch.length) throw new Refusal("notDaybook");
    const goesOn: boolean = canFollow(parcel, next) && !exchange.isStopped();
    asked = goesOn ? send(exchange, { ...first.state, cursor: answer.cursor }, next) : undefined;
    if (asked) await pause(LEAVING_MS);
    await store
      .write((writer) => applyPushAnswer(writer, batch, answer))
      .catch(async (error: unknown) => {
        await asked?.catch(() => undefined);
        throw error;
      });
    await sent(batch.length);
    parcel = next;
  }
}
