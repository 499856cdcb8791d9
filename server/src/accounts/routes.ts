import {
  changePasswordSchema,
  deleteAccountSchema,
  forgotPasswordSchema,
  premiumSchema,
  refreshSchema,
  Refusal,
  registerSchema,
  resetPasswordSchema,
  signInSchema,
  tokensSchema,
  userSchema,
} from "@daybook/core";
import { eq } from "drizzle-orm";
import type { FastifyRequest } from "fastify";
import type { Api, Context } from "../context";
import { sessions } from "../db/schema";
import { answers, NOTHING } from "../http/errors";
import { admitGuess } from "./guesses";
import { endSession, refreshSession, startSession, type Authenticate } from "./sessions";
import {
  checkPassword,
  deleteAccount,
  issueResetCode,
  register,
  resetMail,
  resetPassword,
  setPassword,
  setPremium,
} from "./users";

/** Hashing a password is slow, so one address may ask for only so many. Wrong guesses have a tighter limit. */
const config = { rateLimit: { max: 300, timeWindow: "1 minute" } };

const signedIn = answers(tokensSchema);

/** The routes that need no access token. */
export function authRoutes(api: Api, context: Context, authenticate: Authenticate): void {
  api.post(
    "/auth/register",
    { config, schema: { summary: "Make an account", body: registerSchema, response: signedIn } },
    async ({ body }) => startSession(context, await register(context.db, body)),
  );

  api.post(
    "/auth/login",
    { config, schema: { summary: "Sign in", body: signInSchema, response: signedIn } },
    async ({ body, ip }) => {
      const user = await checkPassword(context, body, ip);
      if (!user) throw new Refusal("signInWrong");
      return startSession(context, user);
    },
  );

  api.post(
    "/auth/refresh",
    { schema: { summary: "Trade a refresh token for new tokens", body: refreshSchema, response: signedIn } },
    ({ body }) => refreshSession(context, body.refreshToken),
  );

  api.post(
    "/auth/logout",
    {
      schema: {
        summary: "End the session of this refresh token, or else of the access token",
        body: refreshSchema.partial().nullish(),
        response: NOTHING,
      },
    },
    async ({ body, headers }) => {
      if (body?.refreshToken) await endSession(context, body.refreshToken);
      else {
        const { sessionId } = await authenticate(headers.authorization);
        await context.db.delete(sessions).where(eq(sessions.id, sessionId));
      }
      return {};
    },
  );

  api.post(
    "/auth/forgot",
    { config, schema: { summary: "Email a reset code", body: forgotPasswordSchema, response: NOTHING } },
    async ({ body: { email }, ip, log }) => {
      if (!context.sendMail) throw new Refusal("resetUnavailable");
      await admitGuess(context, { target: `mail ${email}`, ip, isRight: false });
      const code = await issueResetCode(context, email);
      // Not awaited, so that neither the time taken nor a failure tells whether the account exists.
      if (code) {
        context
          .sendMail({ to: email, ...resetMail(code) })
          .catch((err: unknown) => log.error({ err }, "a reset code could not be mailed"));
      }
      return {};
    },
  );

  api.post(
    "/auth/reset",
    {
      config,
      schema: { summary: "Set a password with a code", body: resetPasswordSchema, response: signedIn },
    },
    async ({ body, ip }) => startSession(context, await resetPassword(context, body, ip)),
  );
}

export function accountRoutes(api: Api, context: Context): void {
  async function confirm({ user, ip }: FastifyRequest, password: string): Promise<void> {
    if (await checkPassword(context, { email: user.email, password }, ip)) return;
    throw new Refusal("passwordWrong", {}, "password");
  }

  api.get(
    "/account/profile",
    { schema: { summary: "The signed-in user", response: answers(userSchema) } },
    ({ user }) => user,
  );

  api.put(
    "/account/premium",
    {
      schema: {
        summary: "Record a purchase or a lapse",
        body: premiumSchema,
        response: answers(premiumSchema),
      },
    },
    async ({ user, body }) => {
      if (!context.settings.DAYBOOK_TRUST_PREMIUM) throw new Refusal("premiumByOperator");
      await setPremium(context.db, user.id, body.active);
      return body;
    },
  );

  api.put(
    "/account/password",
    {
      config,
      schema: {
        summary: "Change the password and sign out the other devices",
        body: changePasswordSchema,
        response: NOTHING,
      },
    },
    async (request) => {
      await confirm(request, request.body.password);
      await setPassword(context.db, request.user.id, request.body.newPassword, request.sessionId);
      return {};
    },
  );

  api.delete(
    "/account",
    {
      config,
      schema: { summary: "Erase the account and its books", body: deleteAccountSchema, response: NOTHING },
    },
    async (request) => {
      await confirm(request, request.body.password);
      await deleteAccount(context.db, request.user);
      return {};
    },
  );
}
