import { toDecimal, type Book } from "@daybook/core";

/** The book's payment link. A UPI link, which is always in rupees, asks for the amount due. */
export function paymentLinkFor({ paymentLink, currency }: Book, due: bigint): string {
  if (!/^upi:/i.test(paymentLink)) return paymentLink;
  const [address, ...query] = paymentLink.split(/[?&]/);
  const kept = query.filter((pair) => pair && !/^(am|cu)=/i.test(pair));
  const amount = due > 0n && currency === "INR" ? [`am=${toDecimal(due, currency)}`] : [];
  return `${address}?${[...kept, ...amount, "cu=INR"].join("&")}`;
}
