import { Refusal } from "../refusal";
import { fold } from "../text";
import { CURRENCIES, isCurrency } from "./currencies";

const DOLLARS = `${CURRENCIES.filter((code) => code.endsWith("D")).join(" ")} ARS BRL CLP COP CUP CVE DOP MOP MXN NIO TOP UYU WST ZWG`;

/** The currencies that each group of signs may stand for. */
const SIGNS: Record<string, string> = {
  "$ dollar dollars": DOLLARS,
  "us$ $us u$s": "USD",
  "ca$ c$ $ca": "CAD NIO",
  "a$ au$ $au": "AUD",
  nz$: "NZD",
  hk$: "HKD",
  s$: "SGD",
  nt$: "TWD",
  mx$: "MXN",
  r$: "BRL",
  "€ euro euros": "EUR",
  "£": "GBP EGP FKP GIP LBP SHP SSP SYP",
  "e£ ج.م جنيه": "EGP SDG",
  "¥": "JPY CNY",
  "円 jp¥ yen": "JPY",
  "元 cn¥ rmb 人民币": "CNY TWD",
  "₹ रु रू": "INR NPR",
  "rs re rupees روپے": "INR PKR LKR NPR MUR SCR",
  "৳ tk টাকা": "BDT",
  "₽ руб р rur": "RUB BYN",
  "₺ tl": "TRY",
  "₫ đ vnđ": "VND",
  rp: "IDR",
  rm: "MYR",
  "₦": "NGN",
  "₱": "PHP",
  "₩ 원": "KRW KPW",
  "₪": "ILS",
  "฿": "THB",
  "₴ грн": "UAH",
  "₸": "KZT",
  "₵ gh₵": "GHS",
  "ksh kshs tsh tshs ush sh shs": "KES TZS UGX SOS",
  "cfa fcfa": "XAF XOF",
  r: "ZAR",
  "s/": "PEN",
  kr: "SEK NOK DKK ISK",
  zł: "PLN",
  kč: "CZK",
  ft: "HUF",
  lei: "RON MDL",
  "fr sfr": "CHF",
  "د.إ د.م درهم dh dhs": "AED MAD",
  "ر.س ر.ق ر.ع ريال sr": "SAR QAR OMR YER IRR",
  "د.ك د.ب د.أ د.ع د.ت د.ج دينار kd": "KWD BHD JOD IQD TND DZD LYD",
};

const plain = (sign: string): string => fold(sign).replace(/[. ]/g, "");

const BY_SIGN = new Map(
  Object.entries(SIGNS).flatMap(([signs, codes]) =>
    signs.split(" ").map((sign) => [plain(sign), codes] as const),
  ),
);

/** The codes that a code, sign or abbreviation may mean, with spaces between them. Undefined if it is none. */
export function currenciesOf(sign: string): string | undefined {
  const key = plain(sign);
  return isCurrency(key.toUpperCase()) ? key.toUpperCase() : BY_SIGN.get(key);
}

/** Refuses a code or sign that cannot mean this currency. */
export function checkCurrency(sign: string, currency: string): void {
  if (sign && sign !== currency && !currenciesOf(sign)?.includes(currency)) {
    throw new Refusal("otherCurrency", { value: sign.slice(0, 20), currency });
  }
}
