import { openApi, type Account, type Api } from "@daybook/store/sync";
import { create } from "zustand";
import { sessionSlot } from "../platform/session";
import { useSettings } from "../state/settings";

/** What the keychain holds. It may have been lost, or be left from another account than the open one. */
export const useSession = create<{ session: Account | null }>(() => ({ session: null }));

let opening: Promise<Api> | undefined;

/** The app's one way to the server. */
export function getApi(): Promise<Api> {
  return (opening ??= openApi({ session: sessionSlot }).then((api) => {
    const publish = (): void => useSession.setState({ session: api.account.get() });
    api.account.subscribe(publish);
    publish();
    return api;
  }));
}

/** Whether the open account can reach its server's data. False for a guest, and for a copy kept after signing out. */
export function useIsSignedIn(): boolean {
  const id = useSettings(({ account }) => account?.id);
  return useSession(({ session }) => session !== null && session.user.id === id && !session.needsSignIn);
}
