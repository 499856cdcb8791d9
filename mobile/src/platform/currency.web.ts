import countryToCurrency from "country-to-currency";

/** A browser tells its language and region but no currency. */
export const deviceCurrency = (): string | null | undefined =>
  (countryToCurrency as Record<string, string>)[new Intl.Locale(navigator.language).maximize().region ?? ""];
