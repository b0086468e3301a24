import { z } from "zod";

import { emailSchema } from "./email";
import { LIMITS } from "./limits";
import { daySchema, idSchema, instantSchema } from "./values";

export const LOCALES = ["en", "zh-Hans", "es"] as const;
export type Locale = (typeof LOCALES)[number];

export const PLAN_NAMES = ["Free", "Pro", "AI"] as const;
export type Plan = (typeof PLAN_NAMES)[number];

const localeSchema = z.enum(LOCALES);
const planSchema = z.enum(PLAN_NAMES);
const paidPlanSchema = planSchema.exclude(["Free"]);
export type PaidPlan = z.infer<typeof paidPlanSchema>;

// The same password can arrive composed differently from two keyboards.
const passwordSchema = z
  .string("required")
  .normalize("NFKC")
  .min(1, "required")
  .max(LIMITS.passwordLength, "too_long");
const secretSchema = z.string().min(1).max(512);

export const signInSchema = z.object({ email: emailSchema, password: passwordSchema });
export type Credentials = z.infer<typeof signInSchema>;

export const signUpSchema = z.object({
  email: emailSchema,
  password: passwordSchema.min(LIMITS.passwordMinLength, "password_too_short"),
  locale: localeSchema.optional()
});
export type SignUpRequest = z.infer<typeof signUpSchema>;

export const refreshTokenSchema = z.object({ refreshToken: secretSchema });
export const codeExchangeSchema = z.object({
  code: secretSchema,
  codeVerifier: secretSchema,
  redirectUri: secretSchema
});
export type CodeExchange = z.infer<typeof codeExchangeSchema>;

export const accountChangeSchema = z.object({ locale: localeSchema });
export const accountDeletionSchema = z.object({
  confirmation: z
    .string()
    .normalize("NFKC")
    .trim()
    .regex(/^DELETE$/, "type_delete")
});

const accountSchema = z.object({
  id: idSchema,
  email: z.string(),
  locale: localeSchema,
  /** Free once a paid plan has run out. A device that has been offline asks `effectivePlan`. */
  plan: planSchema,
  planExpiresAt: instantSchema.nullable(),
  planRenews: z.boolean(),
  createdAt: instantSchema
});
export type Account = z.infer<typeof accountSchema>;

const usageSchema = z.object({
  utcDate: daySchema,
  used: z.int(),
  /** Null on a paid plan, whose hands are not counted. */
  limit: z.int().nullable(),
  resetsAt: instantSchema
});
export type Usage = z.infer<typeof usageSchema>;

export const accountStatusSchema = z.object({
  account: accountSchema,
  usage: usageSchema,
  serverTime: instantSchema
});
export type AccountStatus = z.infer<typeof accountStatusSchema>;

export const signedInSchema = accountStatusSchema.extend({
  accessToken: z.string(),
  refreshToken: z.string()
});
export type SignedIn = z.infer<typeof signedInSchema>;

export const dealRequestSchema = z.object({ dealId: idSchema });
export const dealReplySchema = usageSchema.extend({ allowed: z.boolean() });
export type DealReply = z.infer<typeof dealReplySchema>;

export const offersSchema = z.object({
  /** Empty on a server that hands out no plans. */
  offers: z.array(z.object({ plan: paidPlanSchema, periodDays: z.int() }))
});
export type Offers = z.infer<typeof offersSchema>;
export const purchaseSchema = z.object({ plan: paidPlanSchema });
export const grantSchema = purchaseSchema.extend({ expiresAt: instantSchema });
