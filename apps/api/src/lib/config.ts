import path from "node:path";

import { z } from "zod";

import { StartupFailure } from "./failures";

const listSchema = z
  .string()
  .default("")
  .transform((text) => text.split(/[\s,]+/).filter(Boolean));

const originSchema = z
  .url({ protocol: /^https?$/, error: "must start with http:// or https://" })
  .transform((address) => new URL(address).origin);

const proxySchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(["loopback", "uniquelocal"])],
  "must list addresses, ranges, loopback or uniquelocal"
);

const environmentSchema = z.object({
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  DATA_DIR: z.string().default(".data"),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, "must start with postgresql://")
    .optional(),
  SIGNING_KEY: z.string().min(32, "must be at least 32 characters").optional(),
  BILLING: z.enum(["local", "off"]).optional(),
  WEB_DIR: z.string().optional(),
  TRUST_PROXY: listSchema.pipe(z.array(proxySchema)),
  CORS_ORIGINS: listSchema.pipe(z.array(originSchema)),
  SIGN_IN_REDIRECTS: listSchema.pipe(z.array(z.url())),
  EXPO_PUBLIC_SENTRY_DSN: originSchema.optional(),
  LOG_LEVEL: z.enum(["silent", "error", "warn", "info"]).default("warn")
});

export interface ServerConfig {
  host: string;
  port: number;
  dataDir: string;
  databaseUrl: string | undefined;
  signingKey: string | undefined;
  localBilling: boolean;
  webDir: string | undefined;
  trustedProxies: string[];
  corsOrigins: string[];
  signInRedirects: string[];
  sentryOrigin: string | undefined;
  logLevel: string;
}

export function readConfig(environment: Record<string, string | undefined>): ServerConfig {
  // An empty value is how compose files and shells say "not set", and a file saved on Windows adds a return to each.
  const given = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const parsed = environmentSchema.safeParse(Object.fromEntries(given));
  if (!parsed.success) {
    const [{ path: setting, message }] = parsed.error.issues;
    throw new StartupFailure(`The setting ${String(setting[0])} is not valid: ${message}.`);
  }
  const settings = parsed.data;
  return {
    host: settings.HOST,
    port: settings.PORT,
    dataDir: path.resolve(settings.DATA_DIR),
    databaseUrl: settings.DATABASE_URL,
    signingKey: settings.SIGNING_KEY,
    // A deployed server must not hand out plans to whoever asks.
    localBilling: settings.BILLING ? settings.BILLING === "local" : !settings.DATABASE_URL,
    webDir: settings.WEB_DIR && path.resolve(settings.WEB_DIR),
    trustedProxies: settings.TRUST_PROXY,
    corsOrigins: settings.CORS_ORIGINS,
    signInRedirects: settings.SIGN_IN_REDIRECTS,
    sentryOrigin: settings.EXPO_PUBLIC_SENTRY_DSN,
    logLevel: settings.LOG_LEVEL
  };
}
