import { z } from "zod";
import { text } from "../records/fields";

export const PASSWORD_MINIMUM = 8;
const PASSWORD_LIMIT = 200;

/** An account's address, in the one spelling under which it is stored. */
export const accountEmail = text(254)
  .toLowerCase()
  .regex(/^[^\s@,;<>]+@[^\s@,;<>]+\.[^\s@,;<>]+$/, "emailInvalid");

const password = z.string().min(1, "passwordRequired").max(PASSWORD_LIMIT, "textTooLong");
const newPassword = z.string().min(PASSWORD_MINIMUM, "passwordTooShort").max(PASSWORD_LIMIT, "textTooLong");

/** An invite or reset code as people type it. */
export const typedCode = text(40).min(1, "codeRequired");

export const signInSchema = z.object({ email: accountEmail, password });
export const registerSchema = z.object({ email: accountEmail, password: newPassword });
export const refreshSchema = z.object({ refreshToken: z.string().max(200) });
export const changePasswordSchema = z.object({ password, newPassword });
export const forgotPasswordSchema = z.object({ email: accountEmail });
export const resetPasswordSchema = registerSchema.extend({ code: typedCode });
export const deleteAccountSchema = z.object({ password });
export const premiumSchema = z.object({ active: z.boolean() });

export const userSchema = z.object({ id: z.string(), email: z.string(), premium: z.boolean() });
export const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string(), user: userSchema });

/** The body of every answer that turns a request down. It is a `Refusal` on the wire. */
export const refusalSchema = z.object({
  code: z.string(),
  values: z.record(z.string(), z.union([z.string(), z.number()])),
  field: z.string().optional(),
});

export type User = z.infer<typeof userSchema>;
export type Tokens = z.infer<typeof tokensSchema>;
export type RefusalBody = z.infer<typeof refusalSchema>;
