import { isCurrency, Refusal } from "@daybook/core";
import { english } from "@daybook/i18n";
import { resolve } from "node:path";

export function oneOf<T extends string, Given extends string | undefined>(
  flag: string,
  value: Given,
  allowed: readonly T[],
): T | Extract<Given, undefined> {
  if (value === undefined || allowed.includes(value as string as T)) return value as never;
  throw new Error(`--${flag} takes ${allowed.join(" or ")}, not "${value}".`);
}

export function currencyOf(code: string): string {
  if (!isCurrency(code.toUpperCase())) throw new Error(`"${code}" is not an ISO 4217 currency code.`);
  return code.toUpperCase();
}

/** npm runs scripts from the project's root, wherever it was called. */
export const callersPath = (path: string): string => resolve(process.env.INIT_CWD ?? "", path);

/** Runs a command, and on failure prints the cause alone. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(error instanceof Refusal ? english.explain(error) : (error as Error).message);
    process.exitCode = 1;
  }
}
