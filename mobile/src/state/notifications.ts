import { create } from "zustand";
import { push, type PushPermission } from "../platform/push";
import { showError } from "./overlays";

const known = create<{ permission: PushPermission | null }>(() => ({ permission: null }));

/** Null until the system has answered. */
export const usePushPermission = (): PushPermission | null => known(({ permission }) => permission);

export async function checkPushPermission(): Promise<void> {
  known.setState({ permission: await push.permission() });
}

/** Asks only someone who has not yet answered. Nothing waits for the answer. */
export function askToNotify(): void {
  push
    .permission()
    .then((permission) => (permission === "unasked" ? push.ask() : undefined))
    .then(checkPushPermission)
    .catch(showError);
}
