import { isCurrency, type Language } from "@daybook/core";
import { isLanguage } from "@daybook/i18n";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { getLocales } from "expo-localization";
import { create, type StoreApi, type UseBoundStore } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { deviceCurrency } from "../platform/currency";

export const THEMES = ["system", "light", "dark"] as const;

export interface Settings {
  language: Language;
  /** The default for new books. */
  currency: string;
  theme: (typeof THEMES)[number];
  /** Whose database is open. Null is the guest's. */
  account: { id: string; email: string } | null;
  openBookId: string | null;
  /** Choices that screens remember, by a name of their own. Nothing from a book belongs here. */
  remembered: Record<string, unknown>;
}

/** One wait for each kept state, which start-up awaits before it draws anything. */
export const restoring: Promise<void>[] = [];

/** A zustand store that AsyncStorage keeps across restarts. Change it with `setState`. */
export function keptState<State extends object>(
  name: string,
  initial: State,
): UseBoundStore<StoreApi<State>> {
  const state = create(
    persist(() => initial, { name, storage: createJSONStorage(() => AsyncStorage), skipHydration: true }),
  );
  restoring.push(Promise.resolve(state.persist.rehydrate()));
  return state;
}

export const deviceRegion = (): string | null => getLocales()[0].regionCode;

const currency = deviceCurrency() ?? "";

export const useSettings = keptState<Settings>("daybook.settings", {
  language:
    getLocales()
      .map(({ languageTag }) => languageTag.split("-")[0])
      .find(isLanguage) ?? "en",
  currency: isCurrency(currency) ? currency : "USD",
  theme: "system",
  account: null,
  openBookId: null,
  remembered: {},
});

/** Null opens the first book there is. */
export const openBook = (openBookId: string | null): void => useSettings.setState({ openBookId });

/** Like `useState`, but kept on this device. */
export function useRemembered<T>(name: string, fallback: T): [T, (value: T) => void] {
  const value = useSettings(({ remembered }) => remembered[name]) as T | undefined;
  function remember(next: T): void {
    const { remembered } = useSettings.getState();
    if (remembered[name] !== next) useSettings.setState({ remembered: { ...remembered, [name]: next } });
  }
  return [value ?? fallback, remember];
}
