import { Refusal, refusalSchema, type RefusalBody } from "@daybook/core";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { z } from "zod";
import { sqlStateOf } from "../db/database";

/** A refusal that is not listed is a 400. */
const STATUS: Record<string, number> = {
  signInAgain: 401,
  signInWrong: 401,
  notAllowed: 403,
  passwordWrong: 403,
  premiumNeeded: 403,
  premiumByOperator: 403,
  inviteWrong: 403,
  memberMissing: 404,
  routeMissing: 404,
  emailTaken: 409,
  alreadyMember: 409,
  serverBehind: 409,
  batchTooLarge: 413,
  tooManyAttempts: 429,
};

/** The codes of what Fastify and its plugins refuse before a route runs. */
const CODE: Record<number, string> = { 413: "requestTooLarge", 429: "tooManyAttempts" };

/** A route's answers, for its schema. */
export const answers = <T extends z.ZodType>(success: T): { 200: T; "4xx": typeof refusalSchema } => ({
  200: success,
  "4xx": refusalSchema,
});

export const NOTHING = answers(z.object({}));

/** A refusal that tells the device more than its code. */
export class DetailedRefusal extends Refusal {
  constructor(
    code: string,
    readonly details: object,
  ) {
    super(code);
  }
}

/** The one place where a failure becomes an answer. */
export function answerFailure(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): RefusalBody {
  if (error instanceof Refusal) {
    const { code, values, field } = error;
    reply.code(STATUS[code] ?? 400);
    return { code, values, field, ...(error instanceof DetailedRefusal && error.details) };
  }
  const { statusCode = 500 } = error;
  reply.code(statusCode);
  if (statusCode < 500) return { code: CODE[statusCode] ?? "requestUnreadable", values: {} };
  request.log.error({ err: error, req: request }, "a request failed");
  return { code: "unexpected", values: {} };
}

/** An error as it is logged. Its message is left out, as that of a failed query quotes the amounts in it. */
export function loggedError(error: FastifyError): { type: string; message: string; stack: string } {
  const { stack = "", message } = error;
  return {
    type: error.constructor.name,
    message: sqlStateOf(error) ?? error.code ?? "",
    stack: stack.slice(stack.indexOf(message) + message.length),
  };
}
