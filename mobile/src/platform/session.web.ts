import type { Slot } from "@daybook/store/sync";
import { storageSlot } from "../api/slots";

/** A browser has no keychain. The tokens are as private as the books beside them. */
export const sessionSlot: Slot = storageSlot("daybook.session");

export const defaultServer = (): string => location.origin;

export const forgetPlace = (): void => history.replaceState(null, "", "/");
