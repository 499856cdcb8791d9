import { Refusal } from "@daybook/core";
import type { Store } from "@daybook/store";
import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { reloadAppAsync } from "expo";
import { useEffect, useState, type ReactNode } from "react";
import { EmptyState } from "../components/EmptyState";
import { Spinner } from "../components/Loaded";
import { drawAnswersTogether } from "../hooks/drawTogether";
import { followWrites } from "../hooks/useRead";
import { StoreContext } from "../hooks/useStore";
import { claimStorage, retryWhileHeld, type StorageObstacle } from "../platform/storage";
import { useSettings } from "../state/settings";
import { storeOf } from "../state/stores";
import { useTranslator } from "../state/translator";

// An answer is good until the store is written to, and is not kept once no screen shows it.
const QUERIES = { staleTime: Infinity, gcTime: 0, retry: false, networkMode: "always" } as const;

function OpenStore({ store, children }: { store: Store; children: ReactNode }): ReactNode {
  const [client] = useState(() => new QueryClient({ defaultOptions: { queries: QUERIES } }));
  useEffect(() => followWrites(store, client), [store, client]);
  useEffect(() => drawAnswersTogether(client), [client]);
  return (
    <StoreContext value={store}>
      <QueryClientProvider client={client}>{children}</QueryClientProvider>
    </StoreContext>
  );
}

type Opening = { store?: Store; obstacle?: StorageObstacle; failure?: Refusal };

/** Opens the database of the account, or the guest's, and explains whatever keeps it shut. */
export function StoreGate({ children }: { children: ReactNode }): ReactNode {
  const { t, explain } = useTranslator();
  const userId = useSettings(({ account }) => account?.id ?? null);
  const [{ store, obstacle, failure }, setOpening] = useState<Opening>({});

  useEffect(() => {
    let isCurrent = true;
    const report = (opening: Opening): void => void (isCurrent && setOpening(opening));
    claimStorage((found) => report({ obstacle: found }))
      .then(() => retryWhileHeld(storeOf(userId)))
      .then(
        (opened) => report({ store: opened }),
        (error: unknown) =>
          report({ failure: error instanceof Refusal ? error : new Refusal("storageUnavailable") }),
      );
    return () => void (isCurrent = false);
  }, [userId]);

  if (obstacle)
    return <EmptyState icon="window" title={t(`app.${obstacle}Title`)} hint={t(`app.${obstacle}Hint`)} />;
  if (failure) {
    const action = { label: t("common.tryAgain"), onPress: () => void reloadAppAsync() };
    return <EmptyState icon="warning" title={t("app.cannotOpen")} hint={explain(failure)} action={action} />;
  }
  if (!store || store.userId !== userId) return <Spinner />;
  return (
    <OpenStore key={userId} store={store}>
      {children}
    </OpenStore>
  );
}
