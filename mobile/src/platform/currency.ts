import { getLocales } from "expo-localization";

export const deviceCurrency = (): string | null | undefined => getLocales()[0].currencyCode;
