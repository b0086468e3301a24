import formbody from "@fastify/formbody";
import type { RateLimitOptions } from "@fastify/rate-limit";
import {
  APP_REDIRECT_URI,
  HOSTED_SIGN_IN_PATH,
  LOCALES,
  type Locale,
  WEB_REDIRECT_PATH,
  fieldCodesOf,
  signInSchema,
  signUpSchema
} from "@trainer/shared/schemas";
import type { FastifyInstance, FastifyReply, FastifyRequest } from "fastify";
import { z } from "zod";

import { ERROR_STATUS } from "../../http/errorEnvelope";
import { RequestFailure } from "../../lib/failures";
import { badLinkPage, signInPage } from "./hostedPage";
import { checkPassword, openAccount } from "./passwordUseCases";
import type { SignInDependencies } from "./signInDependencies";
import { issueCode } from "./tokenUseCases";

const linkSchema = z.object({
  redirect_uri: z.string(),
  code_challenge: z.string().regex(/^[\w-]{43}$/),
  code_challenge_method: z.literal("S256"),
  state: z.string().max(512).optional(),
  ui_locales: z.string().optional()
});
const formSchema = z.object({
  email: z.string(),
  password: z.string(),
  intent: z.enum(["signIn", "signUp"])
});

type LinkRequest = FastifyRequest<{ Querystring: z.infer<typeof linkSchema> }>;
type FormRequest = LinkRequest & { body: z.infer<typeof formSchema> };

interface HostedOptions {
  dependencies: SignInDependencies;
  extraRedirects: string[];
  rateLimit: RateLimitOptions;
}

/** The app's language, else the first of the browser's that we have. */
function localeOf({ query, headers }: LinkRequest): Locale {
  const tags = `${query.ui_locales ?? ""} ${headers["accept-language"] ?? ""}`.toLowerCase().split(/[\s,]+/);
  const language = (tag: string): string => tag.split(/[-_;]/)[0];
  return tags.flatMap((tag) => LOCALES.filter((locale) => language(locale) === language(tag)))[0] ?? "en";
}

function parseForm<Schema extends z.ZodType>(schema: Schema, form: unknown): z.output<Schema> {
  const parsed = schema.safeParse(form);
  if (!parsed.success)
    throw new RequestFailure("invalid_request", { fields: fieldCodesOf(parsed.error.issues) });
  return parsed.data;
}

const sendPage = (reply: FastifyReply, status: number, html: string): FastifyReply =>
  reply.code(status).type("text/html; charset=utf-8").send(html);

export async function hostedRoutes(
  api: FastifyInstance,
  { dependencies, extraRedirects, rateLimit }: HostedOptions
): Promise<void> {
  await api.register(formbody);

  api.addHook<{ Querystring: LinkRequest["query"] }>("preHandler", async (request, reply) => {
    const listed = [
      APP_REDIRECT_URI,
      `${request.protocol}://${request.host}${WEB_REDIRECT_PATH}`,
      ...extraRedirects
    ];
    if (request.validationError || !listed.includes(request.query.redirect_uri)) {
      return sendPage(reply, 400, badLinkPage(localeOf(request)));
    }
  });

  function userOf(request: FormRequest): Promise<string> {
    return request.body.intent === "signUp"
      ? openAccount(dependencies, parseForm(signUpSchema, { ...request.body, locale: localeOf(request) }))
      : checkPassword(dependencies, parseForm(signInSchema, request.body), request.ip);
  }

  const schema = { querystring: linkSchema, security: [] };

  api.get<{ Querystring: LinkRequest["query"] }>(
    HOSTED_SIGN_IN_PATH,
    {
      attachValidation: true,
      config: { open: true },
      schema: { ...schema, summary: "The hosted sign-in page" }
    },
    (request, reply) => sendPage(reply, 200, signInPage(localeOf(request), ""))
  );

  api.post<{ Querystring: LinkRequest["query"]; Body: FormRequest["body"] }>(
    HOSTED_SIGN_IN_PATH,
    {
      attachValidation: true,
      config: { open: true, rateLimit },
      schema: {
        ...schema,
        summary: "The page's form. Success redirects with a one-time code",
        consumes: ["application/x-www-form-urlencoded"],
        body: formSchema
      }
    },
    async (request, reply) => {
      const { redirect_uri: redirectUri, code_challenge: challenge, state } = request.query;
      try {
        const code = await issueCode(dependencies, { userId: await userOf(request), challenge, redirectUri });
        const target = new URL(redirectUri);
        target.searchParams.set("code", code);
        if (state) target.searchParams.set("state", state);
        return reply.redirect(target.href, 303);
      } catch (error) {
        if (!(error instanceof RequestFailure)) throw error;
        return sendPage(
          reply,
          ERROR_STATUS[error.code],
          signInPage(localeOf(request), request.body.email, error)
        );
      }
    }
  );
}
