import {
  acceptInviteSchema,
  activitySchema,
  fields,
  invitationSchema,
  inviteSchema,
  memberSchema,
  Refusal,
  rightsSchema,
  traitsOf,
  type Activity,
  type User,
} from "@daybook/core";
import { sql } from "drizzle-orm";
import { z } from "zod";
import type { Api, Context } from "../context";
import { actAs, rowsOf, type Db } from "../db/database";
import { answers } from "../http/errors";
import { ACTIVITY_COLUMNS, linesFor } from "../sync/spans";
import { readStandings, type Standing } from "../sync/standings";
import { acceptInvite, changeMember, invite, REMOVAL } from "./members";

const params = z.object({ id: fields.id });
const memberParams = params.extend({ userId: fields.id });
const member = answers(memberSchema);

const activityQuery = z.object({
  before: z.coerce
    .number()
    .int()
    .default(Number.MAX_SAFE_INTEGER)
    .describe("The last `version` already read."),
  limit: z.coerce.number().int().min(1).max(1000).default(200),
});
const activityPage = z.object({
  activity: z.array(activitySchema.extend({ version: z.int(), summary: z.string() })),
  hasMore: z.boolean(),
});

async function standingIn(db: Db, user: User, bookId: string): Promise<Standing> {
  const standing = (await readStandings(db, user)).get(bookId);
  if (!standing) throw new Refusal("notAllowed");
  return standing;
}

/** For readers of the bare API. The app words `details` in the user's language instead. */
const summaryOf = ({ action, entity, details }: Activity): string =>
  [action, entity, details.subject[traitsOf(entity).label ?? ""]].filter(Boolean).join(" ");

export function teamRoutes(api: Api, context: Context): void {
  const { db } = context;

  api.get(
    "/books/:id/members",
    {
      schema: {
        summary: "A book's members. Staff get only themselves",
        params,
        response: answers(z.object({ members: z.array(memberSchema) })),
      },
    },
    async ({ user, params }) => ({ members: (await standingIn(db, user, params.id)).members }),
  );

  api.post(
    "/books/:id/members",
    {
      schema: {
        summary: "Invite an address",
        params,
        body: inviteSchema,
        response: answers(invitationSchema),
      },
    },
    ({ user, params, body }) => invite(context, user, params.id, body),
  );

  api.patch(
    "/books/:id/members/:userId",
    {
      schema: {
        summary: "Set a member's rights",
        params: memberParams,
        body: rightsSchema,
        response: member,
      },
    },
    ({ user, params, body }) => changeMember(db, user, params, body),
  );

  api.delete(
    "/books/:id/members/:userId",
    { schema: { summary: "Remove a member or withdraw an invite", params: memberParams, response: member } },
    ({ user, params }) => changeMember(db, user, params, REMOVAL),
  );

  api.post(
    "/invites/accept",
    { schema: { summary: "Join a book with a code", body: acceptInviteSchema, response: member } },
    ({ user, body, ip }) => acceptInvite(context, user, body.code, ip),
  );

  api.get(
    "/books/:id/activity",
    {
      schema: {
        summary: "A book's changes, newest first. Staff get only their own",
        params,
        querystring: activityQuery,
        response: answers(activityPage),
      },
    },
    ({ user, params, query: { before, limit } }) =>
      db.transaction(async (tx) => {
        const book = await standingIn(tx, user, params.id);
        await actAs(tx, user.id);
        const lines = await rowsOf<Activity & { version: number }>(
          tx,
          sql`select ${ACTIVITY_COLUMNS}, version from activity
            where ${linesFor(user.id, book)} and version < ${before} order by version desc limit ${limit + 1}`,
        );
        const activity = lines.slice(0, limit).map((line) => ({ ...line, summary: summaryOf(line) }));
        return { activity, hasMore: lines.length > limit };
      }),
  );
}
