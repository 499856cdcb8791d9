import {
  behindSchema,
  fields,
  pullAnswerSchema,
  pullSchema,
  pushAnswerSchema,
  pushSchema,
  SYNC_LIMITS,
  versionsSchema,
  type User,
} from "@daybook/core";
import { z } from "zod";
import type { Api, Context } from "../context";
import { sharedQuery } from "../db/database";
import { answers } from "../http/errors";
import { lostVersions } from "./history";
import { pull } from "./pull";
import { pusher } from "./push";
import { readStandingsOfEach } from "./standings";

export function syncRoutes(api: Api, context: Context): void {
  const bodyLimit = SYNC_LIMITS.bodyBytes;
  const push = pusher(context, (err) => api.log.error({ err }, "the database refused a push"));
  const standingsOf = sharedQuery((users: readonly User[]) => readStandingsOfEach(context.db, users));

  api.post(
    "/sync/push",
    {
      bodyLimit,
      schema: {
        summary: "Send changes. A 403 refuses only those that it lists",
        body: pushSchema,
        response: { ...answers(pushAnswerSchema), 403: pushAnswerSchema, 409: behindSchema },
      },
    },
    async ({ user, body }, reply) => {
      const answer = await push({ user, request: body });
      return reply.code(answer.rejected.length > 0 ? 403 : 200).send(answer);
    },
  );

  api.get(
    "/sync/pull",
    {
      schema: {
        summary: "A page of what has changed since a cursor",
        querystring: pullSchema,
        response: { ...answers(pullAnswerSchema), 409: behindSchema },
      },
    },
    async ({ user, query }, reply) => {
      const json = await pull(context.db, user, await standingsOf(user), query);
      return reply.type("application/json").send(json as never);
    },
  );

  api.post(
    "/books/:id/lost",
    {
      bodyLimit,
      schema: {
        summary: "Those of these versions that the server has lost, after a 409",
        params: z.object({ id: fields.id }),
        body: versionsSchema,
        response: answers(versionsSchema),
      },
    },
    // Open to any user, as the membership may have been lost too. Versions are too sparse to guess.
    async ({ params, body }) => ({ versions: await lostVersions(context.db, params.id, body.versions) }),
  );
}
