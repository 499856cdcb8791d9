import type { ZodType } from "zod";

export type RefusalValues = Record<string, string | number>;

/**
 * A request that the rules turn down. `code` names its text under `errors` in the i18n package, `values`
 * fill that text's placeholders, and `field` says where a form shows it.
 */
export class Refusal extends Error {
  override readonly name = "Refusal";

  constructor(
    readonly code: string,
    readonly values: RefusalValues = {},
    readonly field?: string,
  ) {
    super(field ? `${code} (${field})` : code);
  }
}

/** Parses `input`, or throws its first problem. Our schemas give refusal codes as their messages. */
export function parseOrRefuse<T>(schema: ZodType<T>, input: unknown): T {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const issue = result.error.issues[0]!;
  const code = /^\w+$/.test(issue.message) ? issue.message : "invalidValue";
  const values: RefusalValues = "maximum" in issue ? { limit: Number(issue.maximum) } : {};
  throw new Refusal(code, values, issue.path[0]?.toString());
}
