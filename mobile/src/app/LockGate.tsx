import { useEffect, useLayoutEffect, useState, type ReactNode } from "react";
import { AppState, Keyboard, View } from "react-native";
import { eraseDevice } from "../api/account";
import { claimStorage } from "../platform/storage";
import { LockScreen } from "../screens/lock/LockScreen";
import { AWAY_LIMIT_MS, useLock, usePin } from "../state/lock";
import { useOverlays } from "../state/overlays";
import { useSettings } from "../state/settings";

/** Whether the app is out of sight. It locks on its return from a long enough absence. */
function useIsAway(): boolean {
  const [isAway, setAway] = useState(false);
  useEffect(() => {
    let leftAt: number | null = null;
    const changes = AppState.addEventListener("change", (state) => {
      if (state === "background") leftAt ??= Date.now();
      if (state === "active" && leftAt !== null) {
        const absence = Date.now() - leftAt;
        // Setting the clock back is no way around the lock.
        if (absence >= AWAY_LIMIT_MS || absence < 0) useLock.setState({ isLocked: true });
        leftAt = null;
      }
      setAway(state !== "active");
    });
    return () => changes.remove();
  }, []);
  return isAway;
}

/**
 * Opens nothing until the PIN is entered. Later it hides the app without closing it, so an open form keeps
 * what was typed. It hides it while away too, so that neither the app switcher nor the return shows a figure.
 */
export function LockGate({ children }: { children: ReactNode }): ReactNode {
  const hasPin = usePin(({ pinHash }) => pinHash !== null);
  const isLocked = useLock((lock) => lock.isLocked) && hasPin;
  const isCovered = (useIsAway() && hasPin) || isLocked;
  const [wasOpened, setOpened] = useState(false);
  if (!isLocked && !wasOpened) setOpened(true);

  useLayoutEffect(() => useOverlays.setState({ covered: isCovered }), [isCovered]);
  useEffect(() => void (isLocked && Keyboard.dismiss()), [isLocked]);

  async function erase(): Promise<void> {
    setOpened(false);
    // Another tab may hold the databases.
    await claimStorage(() => {});
    await eraseDevice();
    useOverlays.getState().question?.answer(false);
    useOverlays.setState({ toast: null });
    useSettings.setState({ openBookId: null, remembered: {} });
  }

  return (
    <View className="flex-1">
      <View
        collapsable={false}
        aria-hidden={isCovered}
        pointerEvents={isCovered ? "none" : "auto"}
        className={`flex-1 ${isCovered ? "opacity-0" : "opacity-100"} ${isLocked ? "web:invisible" : ""}`}
      >
        {wasOpened && children}
      </View>
      {isLocked && (
        <View className="absolute inset-0">
          <LockScreen erase={erase} />
        </View>
      )}
    </View>
  );
}
