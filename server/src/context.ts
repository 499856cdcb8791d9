import type { User } from "@daybook/core";
import type { FastifyBaseLogger, FastifyInstance, RawServerDefault } from "fastify";
import type { ZodTypeProvider } from "fastify-type-provider-zod";
import type { IncomingMessage, ServerResponse } from "node:http";
import type { Db } from "./db/database";
import type { Settings } from "./settings";

export type SendMail = (mail: { to: string; subject: string; text: string }) => Promise<unknown>;

/** What every route works with. */
export interface Context {
  db: Db;
  settings: Settings;
  /** Signs tokens. */
  secret: Uint8Array;
  now: () => Date;
  /** Undefined when the operator has set up no mail. */
  sendMail: SendMail | undefined;
}

export type Api = FastifyInstance<
  RawServerDefault,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;

declare module "fastify" {
  interface FastifyRequest {
    /** Set on every route that needs a token. */
    user: User;
    sessionId: string;
  }
}
