import { homedir } from "node:os";
import { join, resolve } from "node:path";
import { z } from "zod";
import { SetupError } from "./db/database";

const settingsSchema = z.object({
  DAYBOOK_PORT: z.coerce.number().int().min(0).max(65_535).default(4870),
  DAYBOOK_HOST: z.string().default("127.0.0.1"),
  DAYBOOK_DATA: z
    .string()
    .transform((path) => resolve(path))
    .prefault(join(homedir(), ".daybook")),
  DAYBOOK_SECRET: z.string().min(32).optional(),
  DAYBOOK_TRUST_PREMIUM: z.stringbool().default(true),
  DAYBOOK_PROXIES: z.coerce.number().int().min(0).default(0),
  DAYBOOK_LOG: z.enum(["silent", "error", "warn", "info"]).default("warn"),
  DATABASE_URL: z.string().optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  SMTP_FROM: z.string().optional(),
});

/** The operator's settings, under the names of their environment variables. `.env.example` explains each. */
export type Settings = z.infer<typeof settingsSchema>;

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = settingsSchema
    .refine((settings) => !settings.SMTP_URL || settings.SMTP_FROM, "SMTP_URL needs SMTP_FROM")
    .safeParse(given);
  if (!result.success) throw new SetupError(z.prettifyError(result.error));
  return result.data;
}
