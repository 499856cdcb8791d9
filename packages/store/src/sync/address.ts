import { Refusal } from "@daybook/core";

const ADDRESS = /^(?:(https?):\/\/)?([\p{L}\d.-]+|\[[\da-f:]+\])(:\d{1,5})?(\/[^\s?#]*)?$/iu;

/** This device, a home or office network, or a private overlay network. */
const NEARBY =
  /^([^.:]+|\[::1\]|.+\.(local|localhost|lan|internal|home\.arpa)|(127\.\d+|10\.\d+|192\.168|172\.(1[6-9]|2\d|3[01])|100\.(6[4-9]|[7-9]\d|1[01]\d|12[0-7]))\.\d+\.\d+)$/;

/** A server's address as people type it, in full. Plain HTTP would show a password to the internet, so it stays nearby. */
export function serverAddress(typed: string): string {
  const [, scheme, name, port = "", path = ""] = ADDRESS.exec(typed.trim()) ?? [];
  if (!name || Number(port.slice(1)) > 65_535) throw new Refusal("serverInvalid", {}, "server");
  const host = name.toLowerCase();
  const protocol = scheme?.toLowerCase() ?? (NEARBY.test(host) ? "http" : "https");
  if (protocol === "http" && !NEARBY.test(host)) throw new Refusal("serverInsecure", {}, "server");
  return `${protocol}://${host}${port}${path.replace(/\/+$/, "")}`;
}
