import { parseOrRefuse, Refusal, signInSchema, type User } from "@daybook/core";
import { countPending, listNotSaved, type Api } from "@daybook/store/sync";
import { defaultServer, forgetPlace } from "../platform/session";
import { useAccounts, type Profile } from "../state/accounts";
import { showToast } from "../state/overlays";
import { useSettings } from "../state/settings";
import { eraseStore, storeOf } from "../state/stores";
import { getApi } from "./client";
import { retrySlot } from "./slots";
import { syncOnly } from "./sync";

/** A sign-in waits for this, lest it open a database that is about to be erased. */
let leaving: Promise<unknown> = Promise.resolve();

export const lastServer = (): string => useAccounts.getState().server ?? defaultServer();

function openAccount(account: Profile | null): void {
  // An Undo on offer belongs to the database that is closing.
  showToast(null);
  forgetPlace();
  // The open book stays chosen, so that an upload ends where the user was. A database that lacks it opens another.
  useSettings.setState({ account });
}

/** Runs a call that signs in, and opens that account. True if it is another than was open. */
export async function enterAccount(signIn: (api: Api) => Promise<User>): Promise<boolean> {
  await leaving;
  const api = await getApi();
  const { id, email } = await signIn(api);
  const [{ account }, server] = [useSettings.getState(), lastServer()];
  useAccounts.setState({ server: api.account.get()!.server });
  if (account?.id === id) return false;
  useAccounts.setState(({ covered }) => ({
    covered: [...covered.filter((other) => other.id !== id), ...(account ? [{ ...account, server }] : [])],
    isArriving: true,
  }));
  openAccount({ id, email });
  return true;
}

/** How many of a database's changes exist nowhere else. */
export async function countUnsent(userId: string): Promise<number> {
  const store = await storeOf(userId);
  return store.read(async (db) => (await countPending(db)) + (await listNotSaved(db)).length);
}

/** Erases a database that is not on screen, and all that is remembered of it. */
export async function eraseCopy(userId: string | null): Promise<void> {
  await eraseStore(userId);
  if (userId) await retrySlot(userId).write(null);
  useAccounts.setState(({ covered }) => ({ covered: covered.filter(({ id }) => id !== userId) }));
}

/** Ends the session, and leaves the account's books open. What is entered waits for the next sign-in. */
export const signOut = async (): Promise<void> => (await getApi()).signOut();

/** Signs out, and goes back to the books that were open before the sign-in. */
export async function leaveAccount({ erase }: { erase: boolean }): Promise<void> {
  const { account } = useSettings.getState();
  if (!account) return;
  await signOut();
  const stopped = syncOnly(null);
  const { covered } = useAccounts.getState();
  const former = covered.at(-1);
  openAccount(former ? { id: former.id, email: former.email } : null);
  useAccounts.setState({
    covered: covered.slice(0, -1),
    server: former?.server ?? lastServer(),
    isArriving: false,
  });
  const gone = stopped.then(() => (erase ? eraseCopy(account.id) : undefined));
  leaving = gone.catch(() => undefined);
  await gone;
}

/** Ends a session that belongs to no open account: iOS keeps the keychain when an app is deleted. */
export async function endStraySession(): Promise<void> {
  const api = await getApi();
  const session = api.account.get();
  if (session && session.user.id !== useSettings.getState().account?.id) await api.signOut();
}

/** For a forgotten PIN: signs the open account in again, or throws why not. */
export async function checkAccountPassword(password: string): Promise<void> {
  const { id, email } = useSettings.getState().account!;
  const credentials = parseOrRefuse(signInSchema, { email, password });
  const api = await getApi();
  const wrong = new Refusal("passwordWrong", {}, "password");
  const user = await api.signIn(lastServer(), credentials).catch((error: unknown) => {
    throw error instanceof Refusal && error.code === "signInWrong" ? wrong : error;
  });
  // Once an account is gone, anyone can register its address.
  if (user.id === id) return;
  await api.signOut();
  throw wrong;
}

/** Signs out and erases every database. None may be on screen. */
export async function eraseDevice(): Promise<void> {
  await signOut();
  await syncOnly(null);
  const { account } = useSettings.getState();
  const others = [null, ...useAccounts.getState().covered.map(({ id }) => id)];
  for (const userId of others) await eraseCopy(userId);
  if (account) await leaveAccount({ erase: true });
}
