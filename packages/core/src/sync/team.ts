import { z } from "zod";
import { permsSchema } from "../access/permissions";
import { accountEmail, typedCode } from "./accounts";

export const inviteSchema = z.object({ email: accountEmail, perms: permsSchema });
export const rightsSchema = z.object({ perms: permsSchema });
export const acceptInviteSchema = z.object({ code: typedCode });

export const accessSchema = z.object({
  role: z.enum(["owner", "staff"]),
  perms: permsSchema,
  readOnly: z.boolean(),
});

export const memberSchema = accessSchema.omit({ readOnly: true }).extend({
  id: z.string().describe("Stands for `:userId` in the member routes, as an invite has no user yet."),
  bookId: z.string(),
  userId: z.string().nullable(),
  email: z.string(),
  status: z.enum(["invited", "active", "removed"]),
  expiresAt: z.string().nullable().describe("When an invite's code stops working."),
});

export const invitationSchema = memberSchema.extend({ code: z.string(), expiresAt: z.string() });

export type Member = z.infer<typeof memberSchema>;
export type Invitation = z.infer<typeof invitationSchema>;
