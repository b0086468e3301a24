import type { Locale } from "@trainer/shared/schemas";
import escapeHtml from "escape-html";

import type { RequestFailure } from "../../lib/failures";
import { HOSTED_TEXTS, type HostedTexts } from "./hostedTexts";

const STYLE = `
  :root { color-scheme: dark light; --page: #0f172a; --card: #1e293b; --text: #e5e7eb; --muted: #9ca3af; --accent: #adff2f; --error: #fca5a5; }
  @media (prefers-color-scheme: light) {
    :root { --page: #f8fafc; --card: #ffffff; --text: #0f172a; --muted: #526077; --accent: #a3e635; --error: #b91c1c; }
  }
  * { box-sizing: border-box; }
  body { max-width: 420px; margin: 0 auto; padding: 40px 16px; background: var(--page); color: var(--text); font: 16px/1.5 system-ui, sans-serif; }
  h1 { margin: 0 0 24px; font-size: 24px; line-height: 1.3; }
  label { display: block; margin: 16px 0 4px; }
  input, button { width: 100%; min-height: 48px; padding: 0 12px; border: 1px solid var(--muted); border-radius: 10px; background: var(--card); color: inherit; font: inherit; }
  button { margin-top: 12px; font-weight: 700; cursor: pointer; }
  button:active { opacity: 0.7; }
  button[value="signIn"] { min-height: 56px; margin-top: 24px; border: 0; background: var(--accent); color: #0f172a; }
  [role="alert"] { margin: 4px 0 0; color: var(--error); }
  footer { margin-top: 24px; color: var(--muted); font-size: 14px; }`;

function page(locale: Locale, content: string): string {
  const { title, studyOnly } = HOSTED_TEXTS[locale];
  return `<!doctype html>
<html lang="${locale}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
<style>${STYLE}</style>
</head>
<body><main><h1>${title}</h1>${content}</main><footer>${studyOnly}</footer></body>
</html>`;
}

export function badLinkPage(locale: Locale): string {
  return page(locale, `<p role="alert">${HOSTED_TEXTS[locale].badLink}</p>`);
}

/** The form has no action, so it posts back to the link that opened it. */
export function signInPage(locale: Locale, email: string, failure?: RequestFailure): string {
  const texts = HOSTED_TEXTS[locale];
  const faults: Record<string, string | undefined> = failure?.details.fields ?? { password: failure?.code };

  function field(name: "email" | "password", attributes: string): string {
    const fault = texts[faults[name] as keyof HostedTexts];
    const described = fault ? `aria-invalid="true" aria-describedby="${name}-fault"` : "";
    return `<label for="${name}">${texts[name]}</label>
<input id="${name}" name="${name}" type="${name}" ${attributes} ${described}>
${fault ? `<p id="${name}-fault" role="alert">${fault}</p>` : ""}`;
  }

  return page(
    locale,
    `<form method="post" novalidate>
${field("email", `autocomplete="username" autocapitalize="none" value="${escapeHtml(email)}"`)}
${field("password", 'autocomplete="current-password"')}
<button name="intent" value="signIn">${texts.signIn}</button>
<button name="intent" value="signUp">${texts.signUp}</button>
</form>`
  );
}
