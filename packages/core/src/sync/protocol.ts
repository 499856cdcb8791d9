import { z } from "zod";
import type { ActivityDetails } from "../records/activity";
import { ENTITIES, type AnyRecord } from "../records/entities";
import { id, moment } from "../records/fields";
import { refusalSchema, userSchema } from "./accounts";
import { accessSchema, memberSchema } from "./team";

export const SYNC_LIMITS = {
  /** Changes in one push or one page of a pull, and versions in one question. */
  batch: 5_000,
  bodyBytes: 10 * 1024 * 1024,
  /** Books that one account owns, deleted ones included, since a cursor names each. */
  books: 200,
};

const entity = z.enum(ENTITIES);
const operation = z.enum(["create", "update", "delete"]);
const version = z.int().min(0);
const name = z.string().regex(/^[ -~]{1,100}$/);
const cursor = z.string().describe("Opaque. The next pull's or push's `since`.");

/** An object that was checked when it was written, and is only described here. */
const checked = <T>(description: string): z.ZodType<T> =>
  z.looseObject({}).describe(description) as z.ZodType as z.ZodType<T>;

export const changeSchema = z.object({
  id,
  entity,
  op: operation,
  payload: z.looseObject({}).nullish().describe("The record, with `bookId`. A delete needs none."),
  updatedAt: moment,
  changeId: name.describe("New for each change, and the same when that change is sent again."),
  baseVersion: version.nullish().describe("The version that was changed. Null on create."),
  currency: z.string().nullish().describe("The book's currency when the change was made."),
  carried: z
    .boolean()
    .optional()
    .describe("The record was accepted before: by a guest's book, or by a server that has lost it since."),
});

/** A change that cannot be read is rejected alone, so it must not fail the whole request. */
const unreadableChange = z.unknown().transform((unreadable) => ({ unreadable }));

export const pushSchema = z.object({
  deviceId: name,
  changes: z.array(z.union([changeSchema, unreadableChange])).max(SYNC_LIMITS.batch, "batchTooLarge"),
  since: cursor.nullish(),
});

export const pullSchema = z.object({
  since: cursor.optional(),
  limit: z.coerce.number().int().min(1).max(SYNC_LIMITS.batch).default(SYNC_LIMITS.batch),
});

export const versionsSchema = z.object({
  versions: z.array(version).max(SYNC_LIMITS.batch, "batchTooLarge"),
});

export const activitySchema = z.object({
  id: z.string(),
  bookId: z.string(),
  userId: z.string().nullable(),
  action: operation,
  entity,
  entityId: z.string(),
  at: z.string(),
  details: checked<ActivityDetails>("`subject`; an edit's `before` and `after`; a conflict's `loser`."),
});

const recordSchema = z.object({
  entity,
  id: z.string(),
  version,
  payload: checked<AnyRecord>("The record."),
});

/** What a device has to store and to forget. */
const newsSchema = z.object({
  records: z.array(recordSchema),
  removed: z.array(z.object({ entity, id: z.string() })).describe("Not, or no longer, this user's to see."),
  activity: z.array(activitySchema),
  cursor,
});

/** Its `records`, `removed` and `activity` cover only what did not end up exactly as it was sent. */
export const pushAnswerSchema = newsSchema.extend({
  accepted: z.array(
    z.object({
      changeId: z.string(),
      version,
      unchanged: z.boolean().optional().describe("The server already held the same."),
    }),
  ),
  rejected: z.array(
    refusalSchema
      .omit({ code: true })
      .extend({ id: z.string().nullable(), changeId: z.string().nullable(), reason: z.string() }),
  ),
});

export const pullAnswerSchema = newsSchema.extend({
  hasMore: z.boolean(),
  remaining: z.int().describe("How many changes the later pages cover."),
  user: userSchema,
  books: z
    .array(
      z.object({
        id: z.string(),
        access: accessSchema,
        members: z.array(memberSchema),
        restart: z.boolean().describe("The book is sent from its start. Drop what was held of it."),
      }),
    )
    .describe("Every book that the user may open. Any other is to be dropped."),
});

/** The answer, with status 409, to a device that has seen versions which the server no longer has. */
export const behindSchema = refusalSchema.extend({ bookIds: z.array(z.string()), cursor });

export type WireChange = z.output<typeof changeSchema>;
export type Push = z.output<typeof pushSchema>;
export type SyncedRecord = z.infer<typeof recordSchema>;
export type News = z.infer<typeof newsSchema>;
export type PushAnswer = z.infer<typeof pushAnswerSchema>;
export type PullAnswer = z.infer<typeof pullAnswerSchema>;
export type Behind = z.infer<typeof behindSchema>;
