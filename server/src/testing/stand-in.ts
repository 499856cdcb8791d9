import { newId } from "@daybook/core";
import { createServer } from "node:http";
import { text } from "node:stream/consumers";
import { setTimeout as sleep } from "node:timers/promises";
import { testApp } from "./app";

/** Spoils each change, so that the real route refuses it and says what the record really is. */
function refusable(body) {
  const { changes, ...rest } = JSON.parse(body);
  const spoilt = changes.map((change) => ({
    ...change,
    payload: { ...change.payload, bookId: newId(), sample: true },
  }));
  return JSON.stringify({ ...rest, changes: spoilt });
}

/**
 * The real routes on an in-memory database, on a loopback port, behind a switch. `fail(fault, { after, times, path })`
 * applies one of these to the next requests whose path matches, and `mend()` ends it:
 * 401, 403 (every change of a push), "timeout", "offline", "lostReply", or `{ delayMs }`.
 */
export async function startStandIn({ port = 0, ...options } = {}) {
  const server = await testApp(options);
  const requests = [];
  let planned = null;

  const front = createServer(async (request, response) => {
    const { method, url } = request;
    const { "content-length": length, ...headers } = request.headers;
    let payload = await text(request).catch(() => "");
    const path = url.split("?")[0];
    if (method !== "OPTIONS") requests.push(path);
    const matches = method !== "OPTIONS" && planned?.path.test(path);
    const fault = matches && planned.after-- <= 0 && planned.times-- > 0 ? planned.fault : null;

    if (fault === "timeout") return;
    if (fault === "offline") return response.destroy();
    if (fault?.delayMs) await sleep(fault.delayMs);
    if (fault === 401) {
      response.writeHead(401, { "content-type": "application/json", "access-control-allow-origin": "*" });
      return response.end(JSON.stringify({ code: "signInAgain", values: {} }));
    }
    const refusesPush = fault === 403 && path === "/sync/push";
    if (refusesPush) {
      payload = refusable(payload);
      delete headers["accept-encoding"];
    }
    const answer = await server.app.inject({ method, url, headers, payload });
    if (fault === "lostReply") return response.destroy();
    const { "content-length": _, ...answerHeaders } = answer.headers;
    response.writeHead(answer.statusCode, answerHeaders);
    response.end(
      refusesPush ? answer.body.replaceAll(/"reason":"\w+"/g, '"reason":"notAllowed"') : answer.rawPayload,
    );
  });
  // The device often shares this thread, and could reuse an idle connection just as it is closed.
  front.keepAliveTimeout = 0;
  await new Promise((resolve) => front.listen(port, "127.0.0.1", resolve));

  return {
    ...server,
    url: `http://127.0.0.1:${front.address().port}`,
    /** The path of every request so far. */
    requests,
    fail: (fault, { after = 0, times = Infinity, path = /./ } = {}) =>
      void (planned = { fault, after, times, path }),
    mend: () => void (planned = null),
    async close() {
      front.close().closeAllConnections();
      await server.close();
    },
  };
}
