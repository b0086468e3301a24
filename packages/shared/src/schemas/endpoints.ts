import { z } from "zod";

import {
  accountChangeSchema,
  accountDeletionSchema,
  accountStatusSchema,
  codeExchangeSchema,
  dealReplySchema,
  dealRequestSchema,
  grantSchema,
  offersSchema,
  purchaseSchema,
  refreshTokenSchema,
  signInSchema,
  signUpSchema,
  signedInSchema
} from "./account";
import {
  coachReportSchema,
  recentReportsSchema,
  reportIdSchema,
  reportRequestSchema,
  scenarioReadingSchema,
  scenarioTextSchema
} from "./coach";
import { pullReplySchema, pullRequestSchema, pushReplySchema, pushRequestSchema } from "./sync";

/** One JSON call, as both the server and the app know it. */
export interface Endpoint {
  method: "GET" | "POST" | "PATCH";
  path: string;
  /** Needs no bearer token. */
  open?: true;
  body?: z.ZodType;
  reply: z.ZodType;
}

const doneSchema = z.object({ done: z.literal(true) });

export const ENDPOINTS = {
  signUp: {
    method: "POST",
    path: "/api/auth/sign-up",
    open: true,
    body: signUpSchema,
    reply: signedInSchema
  },
  signIn: {
    method: "POST",
    path: "/api/auth/sign-in",
    open: true,
    body: signInSchema,
    reply: signedInSchema
  },
  exchangeCode: {
    method: "POST",
    path: "/api/auth/exchange",
    open: true,
    body: codeExchangeSchema,
    reply: signedInSchema
  },
  refresh: {
    method: "POST",
    path: "/api/auth/refresh",
    open: true,
    body: refreshTokenSchema,
    reply: signedInSchema
  },
  signOut: {
    method: "POST",
    path: "/api/auth/sign-out",
    open: true,
    body: refreshTokenSchema,
    reply: doneSchema
  },
  account: { method: "GET", path: "/api/account", reply: accountStatusSchema },
  changeAccount: {
    method: "PATCH",
    path: "/api/account",
    body: accountChangeSchema,
    reply: accountStatusSchema
  },
  deleteAccount: {
    method: "POST",
    path: "/api/account/delete",
    body: accountDeletionSchema,
    reply: doneSchema
  },
  deal: { method: "POST", path: "/api/deals", body: dealRequestSchema, reply: dealReplySchema },
  offers: { method: "GET", path: "/api/billing/offers", reply: offersSchema },
  purchase: {
    method: "POST",
    path: "/api/billing/purchase",
    body: purchaseSchema,
    reply: accountStatusSchema
  },
  cancelRenewal: { method: "POST", path: "/api/billing/cancel", reply: accountStatusSchema },
  grantPlan: { method: "POST", path: "/api/billing/grant", body: grantSchema, reply: accountStatusSchema },
  push: { method: "POST", path: "/api/sync/push", body: pushRequestSchema, reply: pushReplySchema },
  pull: { method: "POST", path: "/api/sync/pull", body: pullRequestSchema, reply: pullReplySchema },
  askCoach: { method: "POST", path: "/api/coach/ask", body: reportRequestSchema, reply: coachReportSchema },
  coachReport: { method: "POST", path: "/api/coach/report", body: reportIdSchema, reply: coachReportSchema },
  recentReports: { method: "GET", path: "/api/coach/reports", reply: recentReportsSchema },
  readScenario: {
    method: "POST",
    path: "/api/coach/scenario",
    body: scenarioTextSchema,
    reply: scenarioReadingSchema
  }
} as const satisfies Record<string, Endpoint>;

/** The sign-in page for the system browser. It takes OAuth's query for a code with PKCE, and `ui_locales`. */
export const HOSTED_SIGN_IN_PATH = "/api/auth/hosted";
export const APP_REDIRECT_URI = "pokertrainer://auth";
/** The web build's redirect, on the server's own origin. */
export const WEB_REDIRECT_PATH = "/auth";

export const EXPORT_PATHS = {
  json: "/api/export/all.json",
  hand: "/api/export/hands.csv",
  session: "/api/export/sessions.csv"
} as const;
