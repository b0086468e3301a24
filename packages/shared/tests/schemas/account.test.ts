import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { fieldCodesOf, signUpSchema } from "../../src/schemas";

function read(field: "email" | "password", typed: string) {
  const parsed = signUpSchema.safeParse({
    email: "ana@example.com",
    password: "correct horse",
    [field]: typed
  });
  return parsed.success ? parsed.data[field] : fieldCodesOf(parsed.error.issues)[field];
}

test("an email reads the same however it was typed or pasted", () => {
  const ways = {
    "ana@qq.com": [
      "ａｎａ＠ｑｑ．ｃｏｍ",
      "ana@qq。com",
      "\u202aAna@qq.com\u202c",
      "\u00a0ana\u200b@qq.com\n"
    ],
    "o'brien@example.com": ["O’Brien@example.com"],
    "josé@xn--espaa-rta.es": ["josé@españa.es", "JOSE\u0301@ESPAN\u0303A.ES"],
    "用户@xn--fsqu00a.xn--fiqs8s": ["用户＠例子。中国"],
    "a=b+c#d@mail.example.co.uk": []
  };
  for (const [clean, typings] of Object.entries(ways))
    for (const typed of [clean, ...typings]) assert.equal(read("email", typed), clean);
});

test("what is no address is named so", () => {
  const faulty = ["ana", "ana@qq", "ana@qq,com", "ana@qq.com.", "a..b@qq.com", "a b@qq.com", "a@b.com@c.com"];
  for (const typed of [
    ...faulty,
    "Ana <ana@qq.com>",
    "a\0@qq.com",
    "a\ud800@qq.com",
    "😀@qq.com",
    "a@1.2.3.4"
  ])
    assert.equal(read("email", typed), "email_invalid", typed);
  assert.equal(read("email", "\u200b"), "required");
  assert.equal(read("email", `a@${"ñ".repeat(60_000)}.es`), "too_long");
});

test("the server reads an email as the form did before sending it", () => {
  const part = fc.string({
    unit: fc.oneof(
      fc.constantFrom(..."aİñ例\u0303\u200b"),
      fc.string({ unit: "binary", minLength: 1, maxLength: 1 })
    ),
    minLength: 1,
    maxLength: 4
  });
  const settles = fc.property(part, part, (name, domain) => {
    const sent = read("email", `${name}@${domain}.com`)!;
    return sent === "email_invalid" || read("email", sent) === sent;
  });
  fc.assert(settles, { seed: 1, numRuns: 3000 });
});

test("a password's length does not depend on how its accents were composed", () => {
  for (const typed of ["montaña", "montan\u0303a"])
    assert.equal(read("password", typed), "password_too_short");
  assert.equal(read("password", " montan\u0303a"), " montaña");
});
