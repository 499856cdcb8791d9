import { Refusal, refusalSchema, tokensSchema, type Tokens, type User } from "@daybook/core";
import axios, { type AxiosRequestConfig, type AxiosResponse } from "axios";
import { decodeJwt } from "jose/jwt/decode";
import type { ZodType } from "zod";
import { signal, type Watched } from "./signal";
import { readSlot, type Slot } from "./slot";

const TIMEOUT_MS = 10_000;

/** A token is replaced this long before it expires, so that it does not run out on its way. */
const MARGIN_MS = 30_000;

export interface Account {
  server: string;
  user: User;
  /** The server no longer takes this device's tokens. The data stays, and syncs after a new sign-in. */
  needsSignIn: boolean;
}

interface Session extends Omit<Account, "needsSignIn"> {
  tokens: { access: string; refresh: string; renewAt: number } | null;
}

export interface ConnectionOptions {
  /** Where the tokens and the user's profile are kept. */
  session: Slot;
  timeoutMs?: number;
  /** Replaces the network, in tests. */
  adapter?: AxiosRequestConfig["adapter"];
}

export type Request = Pick<AxiosRequestConfig, "method" | "url" | "params" | "data">;

/** The way to the server. A call that fails throws a `Refusal`: `offline` if no answer came in time. */
export interface Connection {
  account: Watched<Account | null>;
  /** Needs no token. */
  ask: (server: string, request: Request) => Promise<AxiosResponse>;
  /** As the signed-in user, or only as `userId` if that is given. A 401 gets one refresh. */
  call: (request: Request, userId?: string) => Promise<AxiosResponse>;
  begin: (server: string, tokens: Tokens) => Promise<void>;
  /** Notes what the server says of the user, such as their Premium. */
  learn: (user: User) => Promise<void>;
  /** Forgets the session, and returns what the server needs to end it too. */
  end: () => Promise<{ server: string; refreshToken: string } | null>;
}

/** What an answer that is not the expected one means. A proxy or a hotel's sign-in page may have sent it. */
export function refusalOf({ status, data }: AxiosResponse): Refusal {
  if (status >= 500) return new Refusal(status === 500 ? "serverFault" : "offline");
  if (status === 413) return new Refusal("requestTooLarge");
  const { code = "notDaybook", values, field } = refusalSchema.safeParse(data).data ?? {};
  return new Refusal(code, values, field);
}

export function answerOf<T>(response: AxiosResponse, schema: ZodType<T>): T {
  const answer = response.status === 200 ? schema.safeParse(response.data) : undefined;
  if (!answer?.success) throw refusalOf(response);
  return answer.data;
}

function sessionOf(server: string, { accessToken, refreshToken, user }: Tokens): Session {
  // Counted from now, since this device's clock may be far from the server's.
  const { exp = 0, iat = 0 } = decodeJwt(accessToken);
  const renewAt = Date.now() + (exp - iat) * 1000 - MARGIN_MS;
  return { server, user, tokens: { access: accessToken, refresh: refreshToken, renewAt } };
}

const accountOf = (session: Session | null): Account | null =>
  session && { server: session.server, user: session.user, needsSignIn: !session.tokens };

export async function connect({
  session: slot,
  timeoutMs = TIMEOUT_MS,
  adapter,
}: ConnectionOptions): Promise<Connection> {
  const http = axios.create({ timeout: timeoutMs, validateStatus: null, ...(adapter && { adapter }) });
  let session = await readSlot<Session>(slot);
  const account = signal(accountOf(session));
  let renewing: Promise<void> | undefined;

  async function keep(next: Session | null): Promise<void> {
    session = next;
    await slot.write(next && JSON.stringify(next));
    account.set(accountOf(session));
  }

  const ask = (server: string, request: AxiosRequestConfig): Promise<AxiosResponse> =>
    http.request({ ...request, baseURL: server }).catch(() => Promise.reject(new Refusal("offline")));

  async function renew({ server, tokens }: Session, timeout: number): Promise<void> {
    const data = { refreshToken: tokens!.refresh };
    const response = await ask(server, { method: "post", url: "/auth/refresh", data, timeout });
    // The user may have signed out, or in as someone else, while this was on its way.
    if (session?.tokens !== tokens) return;
    if (response.status === 401) await keep({ ...session, tokens: null });
    else await keep(sessionOf(server, answerOf(response, tokensSchema)));
  }

  async function call(request: Request, userId = session?.user.id): Promise<AxiosResponse> {
    // The refresh and the second try share the call's time, so that a spinner never outlasts it.
    const deadline = Date.now() + timeoutMs;
    const timeLeft = (): number => Math.max(1, deadline - Date.now());
    const current = (): Session => {
      if (!session?.tokens || session.user.id !== userId) throw new Refusal("signInAgain");
      return session;
    };
    let mustRenew = current().tokens!.renewAt <= Date.now();
    for (;;) {
      if (mustRenew) await (renewing ??= renew(current(), timeLeft()).finally(() => (renewing = undefined)));
      const { server, tokens } = current();
      const headers = { authorization: `Bearer ${tokens!.access}` };
      const response = await ask(server, { ...request, headers, timeout: timeLeft() });
      if (response.status !== 401) return response;
      if (mustRenew) {
        if (session?.tokens === tokens) await keep({ ...session, tokens: null });
        throw new Refusal("signInAgain");
      }
      mustRenew = true;
    }
  }

  return {
    account,
    ask,
    call,
    begin: (server, tokens) => keep(sessionOf(server, tokens)),
    async learn(user) {
      if (session?.user.id === user.id && session.user.premium !== user.premium)
        await keep({ ...session, user });
    },
    async end() {
      const ended = session?.tokens ? { server: session.server, refreshToken: session.tokens.refresh } : null;
      await keep(null);
      return ended;
    },
  };
}
