import type { Store } from "@daybook/store";
import { createContext, use } from "react";

export const StoreContext = createContext<Store | null>(null);

export const useStore = (): Store => use(StoreContext)!;
