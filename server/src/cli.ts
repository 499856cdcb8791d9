#!/usr/bin/env node
import { resolve } from "node:path";
import { fileURLToPath } from "node:url";
import { parseArgs } from "node:util";
import fastify from "fastify";
import { asksForPage, serveWebBuild, useSecurityHeaders } from "./http/web";

const { values } = parseArgs({
  options: {
    port: { type: "string", default: "4870" },
    host: { type: "string", default: "127.0.0.1" },
    data: { type: "string" },
    web: { type: "string", default: fileURLToPath(new URL("../web", import.meta.url)) },
  },
});

const app = fastify();
await useSecurityHeaders(app);
await serveWebBuild(app, resolve(values.web));
app.get("/health", () => ({ status: "ok" }));
app.setNotFoundHandler((request, reply) =>
  asksForPage(request) ? reply.sendFile("index.html") : reply.code(404).send({ code: "routeMissing" }),
);
console.log(`Daybook is at ${await app.listen({ port: Number(values.port), host: values.host })}`);
