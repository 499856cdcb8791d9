import { useEffect, useState, type ReactNode } from "react";
import { endStraySession } from "../../api/account";
import { syncOnly } from "../../api/sync";
import { BookGate } from "../../app/BookGate";
import { Spinner } from "../../components/Loaded";
import { useStore } from "../../hooks/useStore";
import { useAccounts } from "../../state/accounts";
import { showError } from "../../state/overlays";
import { Entrance } from "../onboarding/Entrance";
import { ArrivalScreen } from "./ArrivalScreen";

/** Keeps the open store in step with its server, and shows the app once that store has a book. */
export function AccountGate({ children }: { children: ReactNode }): ReactNode {
  const store = useStore();
  const isArriving = useAccounts((accounts) => accounts.isArriving);
  const [hasSession, setHasSession] = useState(false);

  useEffect(() => {
    void endStraySession()
      .catch(showError)
      .then(() => setHasSession(true));
    syncOnly(store).catch(showError);
    return () => void syncOnly(null);
  }, [store]);

  if (!hasSession) return <Spinner />;
  if (!store.userId) return <BookGate withoutBooks={<Entrance />}>{children}</BookGate>;
  return isArriving ? <ArrivalScreen /> : <BookGate withoutBooks={<ArrivalScreen />}>{children}</BookGate>;
}
