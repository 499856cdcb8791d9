import {
  invitationSchema,
  memberSchema,
  premiumSchema,
  tokensSchema,
  type Invitation,
  type Member,
  type Perms,
  type User,
} from "@daybook/core";
import { z, type ZodType } from "zod";
import { serverAddress } from "./address";
import {
  answerOf,
  connect,
  type Account,
  type Connection,
  type ConnectionOptions,
  type Request,
} from "./connection";
import type { Watched } from "./signal";

export interface Credentials {
  email: string;
  password: string;
}

/**
 * The account and team calls. Each answers within 10 seconds or throws a `Refusal`. `server` is an address as
 * the user typed it. What a team call changes reaches the device's database with the next sync.
 */
export interface Api {
  /** Null for a guest. */
  account: Watched<Account | null>;
  connection: Connection;
  register: (server: string, credentials: Credentials) => Promise<User>;
  signIn: (server: string, credentials: Credentials) => Promise<User>;
  /** Has a code mailed, or is refused with `resetUnavailable` by a server that sends no mail. */
  requestReset: (server: string, email: string) => Promise<void>;
  /** Sets the password with that code, and signs in. */
  resetPassword: (server: string, reset: Credentials & { code: string }) => Promise<User>;
  /** Works offline too. It leaves the account's database as it is. */
  signOut: () => Promise<void>;
  changePassword: (password: string, newPassword: string) => Promise<void>;
  /** Erases the account and its books on the server, and signs out. */
  deleteAccount: (password: string) => Promise<void>;
  setPremium: (active: boolean) => Promise<void>;
  /** The book must have been synced. The code is shown only this once. */
  invite: (bookId: string, email: string, perms: Perms) => Promise<Invitation>;
  acceptInvite: (code: string) => Promise<Member>;
  setRights: (member: Pick<Member, "bookId" | "id">, perms: Perms) => Promise<Member>;
  removeMember: (member: Pick<Member, "bookId" | "id">) => Promise<Member>;
}

const nothing = z.object({}).transform(() => undefined);

const memberUrl = ({ bookId, id }: Pick<Member, "bookId" | "id">): string => `/books/${bookId}/members/${id}`;

/** Picks up the session that is kept, without touching the network. The app opens one. */
export async function openApi(options: ConnectionOptions): Promise<Api> {
  const connection = await connect(options);
  const call = async <T>(
    schema: ZodType<T>,
    method: Request["method"],
    url: string,
    data?: object,
  ): Promise<T> => answerOf(await connection.call({ method, url, data }), schema);

  async function enter(url: string, typed: string, data: object): Promise<User> {
    const server = serverAddress(typed);
    const tokens = answerOf(await connection.ask(server, { method: "post", url, data }), tokensSchema);
    await connection.begin(server, tokens);
    return tokens.user;
  }

  return {
    account: connection.account,
    connection,
    register: (server, credentials) => enter("/auth/register", server, credentials),
    signIn: (server, credentials) => enter("/auth/login", server, credentials),
    resetPassword: (server, reset) => enter("/auth/reset", server, reset),
    async requestReset(server, email) {
      const request = { method: "post", url: "/auth/forgot", data: { email } };
      answerOf(await connection.ask(serverAddress(server), request), nothing);
    },
    async signOut() {
      const ended = await connection.end();
      if (!ended) return;
      const { server, ...data } = ended;
      // Not awaited: the tokens are gone from the device, whether or not the server hears of it.
      connection.ask(server, { method: "post", url: "/auth/logout", data }).catch(() => undefined);
    },
    changePassword: (password, newPassword) =>
      call(nothing, "put", "/account/password", { password, newPassword }),
    async deleteAccount(password) {
      await call(nothing, "delete", "/account", { password });
      await connection.end();
    },
    async setPremium(active) {
      const user = connection.account.get()?.user;
      await call(premiumSchema, "put", "/account/premium", { active });
      await connection.learn({ ...user!, premium: active });
    },
    invite: (bookId, email, perms) =>
      call(invitationSchema, "post", `/books/${bookId}/members`, { email, perms }),
    acceptInvite: (code) => call(memberSchema, "post", "/invites/accept", { code }),
    setRights: (member, perms) => call(memberSchema, "patch", memberUrl(member), { perms }),
    removeMember: (member) => call(memberSchema, "delete", memberUrl(member)),
  };
}
