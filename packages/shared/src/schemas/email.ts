import punycode from "punycode/punycode.js";
import { z } from "zod";

import { LIMITS } from "./limits";

/** Soft hyphens, zero-width spaces and direction marks, which come along when an address is pasted. */
const INVISIBLE = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

const LETTERS = "a-z\\u00c0-\\u1fff\\u3040-\\ud7ff";
const WORD = `[${LETTERS}0-9!#$%&'*+/=?^_\`{|}~-]+`;
const LABEL = `[${LETTERS}0-9-]+`;
const ADDRESS = new RegExp(`^${WORD}(\\.${WORD})*@(${LABEL}\\.)+[${LETTERS}]${LABEL}$`);

/** An address in the one form that accounts are kept under, however its keyboard wrote it. */
export const emailSchema = z
  .string("required")
  .overwrite((typed) => typed.replace(INVISIBLE, "").replace(/[。｡]/g, ".").replace(/[‘’]/g, "'"))
  // This also reads the full-width letters and "＠" of a Chinese keyboard.
  .normalize("NFKC")
  .toLowerCase()
  .normalize("NFC")
  .trim()
  .min(1, { error: "required", abort: true })
  .max(LIMITS.emailLength, { error: "too_long", abort: true })
  .regex(ADDRESS, { error: "email_invalid", abort: true })
  // A browser's email field sends "españa.es" in this form, and a phone's does not.
  .overwrite(punycode.toASCII);
