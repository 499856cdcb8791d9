import serveStatic from "@fastify/static";
import type { FastifyInstance, FastifyRequest } from "fastify";
import helmet from "helmet";

/** Fastify's plugin for helmet would work the headers out again for each request. */
export function useSecurityHeaders(app: FastifyInstance): void {
  const setHeaders = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        workerSrc: ["'self'", "blob:"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", "data:", "blob:"],
        fontSrc: ["'self'", "data:"],
        frameSrc: ["'self'", "blob:"],
        // The user may sign in to any server.
        connectSrc: ["'self'", "https:", "http:", "data:", "blob:"],
        objectSrc: ["'none'"],
        baseUri: ["'self'"],
        formAction: ["'self'"],
        frameAncestors: ["'self'"],
      },
    },
    strictTransportSecurity: { includeSubDomains: false },
  });
  app.addHook("onRequest", (request, reply, done) => setHeaders(request.raw, reply.raw, () => done()));
}

/** Expo puts a hash of its content in the name of each file that it bundles. */
const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

export async function serveWebBuild(app: FastifyInstance, folder: string): Promise<void> {
  await app.register(serveStatic, {
    root: folder,
    preCompressed: true,
    cacheControl: false,
    // Both come from file times, which `npm pack` sets to one fixed date, so an upgrade would look unchanged.
    etag: false,
    lastModified: false,
    setHeaders: (reply, path) =>
      void reply.header(
        "cache-control",
        HASHED_NAME.test(path.slice(folder.length)) ? "public, max-age=31536000, immutable" : "no-cache",
      ),
  });
}

/** A browser that opens one of the app's own addresses gets the app. A missing script or API route does not. */
export const asksForPage = (request: FastifyRequest): boolean =>
  request.method === "GET" && (request.headers.accept ?? "").includes("text/html");
