import { parseOrRefuse, Refusal } from "@daybook/core";
import compress from "@fastify/compress";
import cors from "@fastify/cors";
import rateLimit from "@fastify/rate-limit";
import swagger from "@fastify/swagger";
import { sql } from "drizzle-orm";
import fastify, { type FastifyServerOptions } from "fastify";
import { jsonSchemaTransform, type ZodTypeProvider } from "fastify-type-provider-zod";
import { createTransport } from "nodemailer";
import { z, type ZodType } from "zod";
import { version } from "../package.json";
import { accountRoutes, authRoutes } from "./accounts/routes";
import { authenticator, storedSecret } from "./accounts/sessions";
import type { Api, Context, SendMail } from "./context";
import type { Db } from "./db/database";
import { answerFailure, answers, loggedError } from "./http/errors";
import { asksForPage, serveWebBuild, useSecurityHeaders } from "./http/web";
import type { Settings } from "./settings";
import { syncRoutes } from "./sync/routes";
import { teamRoutes } from "./team/routes";

export interface AppOptions {
  db: Db;
  settings: Settings;
  /** The folder of the browser build, if it is to be served. */
  web?: string;
  now?: () => Date;
  sendMail?: SendMail;
  logTo?: { write: (line: string) => void };
}

function mailerOf({ SMTP_URL, SMTP_FROM }: Settings): SendMail | undefined {
  if (!SMTP_URL) return undefined;
  const transport = createTransport(SMTP_URL, { from: SMTP_FROM });
  return (mail) => transport.sendMail(mail);
}

function serverOptions({ settings, logTo }: AppOptions): FastifyServerOptions {
  return {
    bodyLimit: 16 * 1024,
    requestTimeout: 120_000,
    trustProxy: (_address, hop) => hop < settings.DAYBOOK_PROXIES,
    logger: {
      level: settings.DAYBOOK_LOG,
      stream: logTo,
      serializers: {
        req: ({ method, routeOptions }) => ({ method, url: routeOptions.url }),
        err: loggedError,
      },
    },
  };
}

/** Bodies are JSON, checked with zod. Answers are typed by their schemas, and too large to check a second time. */
function speakJson(app: Api): void {
  const parseJson = app.getDefaultJsonParser("error", "error");
  // Many clients name a content type on every request, with a body or without.
  app.addContentTypeParser<string>("application/json", { parseAs: "string" }, (request, body, done) =>
    body ? void parseJson(request, body, done) : done(null, undefined),
  );
  app.setValidatorCompiler<ZodType>(({ schema }) => (input) => {
    try {
      return { value: parseOrRefuse(schema, input) };
    } catch (error) {
      return { error: error as Error };
    }
  });
  app.setSerializerCompiler(() => (answer) => JSON.stringify(answer));
  app.setErrorHandler(answerFailure);
}

async function addRoutes(api: Api, context: Context): Promise<void> {
  await api.register(compress, {
    encodings: ["gzip"],
    threshold: 2048,
    zlibOptions: { level: 1 },
    globalDecompression: false,
  });
  api.addHook("onRequest", async (_request, reply) => void reply.header("cache-control", "no-store"));
  const health = answers(z.object({ status: z.literal("ok"), version: z.string() }));
  api.get(
    "/health",
    { schema: { summary: "Whether the server and its database are up", response: health } },
    async () => {
      await context.db.execute(sql`select 1`);
      return { status: "ok" as const, version };
    },
  );
  api.get("/openapi.json", { schema: { hide: true } }, () => api.swagger());
  const authenticate = authenticator(context);
  authRoutes(api, context, authenticate);

  await api.register(async (signedIn: Api) => {
    signedIn.addHook(
      "onRoute",
      (route) => void (route.schema = { ...route.schema, security: [{ token: [] }] }),
    );
    signedIn.addHook("onRequest", async (request) => {
      Object.assign(request, await authenticate(request.headers.authorization));
    });
    for (const routes of [accountRoutes, syncRoutes, teamRoutes]) routes(signedIn, context);
  });
}

export async function buildApp(options: AppOptions): Promise<Api> {
  const { db, settings, web, now = () => new Date(), sendMail = mailerOf(settings) } = options;
  const secret = Buffer.from(settings.DAYBOOK_SECRET ?? (await storedSecret(db)));
  // A cursor names each of an account's books, which can take more room than Node allows by default.
  const app = fastify({ ...serverOptions(options), http: { maxHeaderSize: 64 * 1024 } });

  speakJson(app);
  useSecurityHeaders(app);
  // Any page may call, since a token is sent by hand and never as a cookie.
  await app.register(cors, { methods: ["GET", "POST", "PUT", "PATCH", "DELETE"], maxAge: 7200 });
  await app.register(rateLimit, { global: false });
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: "3.1.0",
      info: { title: "Daybook", version },
      components: { securitySchemes: { token: { type: "http", scheme: "bearer", bearerFormat: "JWT" } } },
    },
  });
  if (web) await serveWebBuild(app, web);
  app.setNotFoundHandler((request, reply) => {
    if (web && asksForPage(request)) return reply.sendFile("index.html");
    throw new Refusal("routeMissing");
  });
  await app.register((api: Api) => addRoutes(api, { db, settings, secret, now, sendMail }));
  return app.withTypeProvider<ZodTypeProvider>();
}
