import type { Slot } from "@daybook/store/sync";
import { deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";

const KEY = "daybook.session";

/** The tokens, in the keychain. One that cannot be read costs a new sign-in, and no data. */
export const sessionSlot: Slot = {
  read: () => getItemAsync(KEY).catch(() => null),
  write: (text) => (text === null ? deleteItemAsync(KEY) : setItemAsync(KEY, text)),
};

/** The address that the sign-in form starts with. A build may name one. */
export const defaultServer = (): string => process.env.EXPO_PUBLIC_SERVER ?? "";

/** Makes the next navigator start on Home. On a phone it always does. */
export const forgetPlace: () => void = () => {};
