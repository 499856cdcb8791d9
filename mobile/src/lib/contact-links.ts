import { phoneDigits, toAsciiDigits } from "@daybook/core";

const dialled = (contact: string | null): string =>
  (contact?.trim().startsWith("+") ? "+" : "") + phoneDigits(contact ?? "");

export const callLink = (contact: string): string => `tel:${dialled(contact)}`;

/** Android reads the text after `?` and iOS after `&`, so it has both. */
export const smsLink = (contact: string | null, text = ""): string =>
  `sms:${dialled(contact)}?&body=${encodeURIComponent(text)}`;

export const emailLink = (email: string, subject: string, text: string): string =>
  `mailto:${email.split("@").map(encodeURIComponent).join("@")}?subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(text)}`;

/** With no number, WhatsApp asks whom to send it to. */
export const whatsAppLink = (number: string, text: string): string =>
  `https://wa.me/${number}?text=${encodeURIComponent(text)}`;

/** The digits of a number with its country code, which WhatsApp needs and shopkeepers leave out. Else empty. */
export async function internationalNumber(contact: string | null, region: string | null): Promise<string> {
  if (!contact) return "";
  const { parsePhoneNumberFromString, isSupportedCountry } = await import("libphonenumber-js/min");
  const number = parsePhoneNumberFromString(
    toAsciiDigits(contact),
    region && isSupportedCountry(region) ? region : undefined,
  );
  return number?.isPossible() ? phoneDigits(number.number) : "";
}
