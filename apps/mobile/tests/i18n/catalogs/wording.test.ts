import assert from "node:assert/strict";
import { test } from "node:test";

import { flatten, PLACEHOLDER, PLURAL_SUFFIX, readCatalog } from "../../support/catalogFiles";

const [english, chinese, spanish] = ["en", "zh-Hans", "es"].map((language) => flatten(readCatalog(language)));
const englishOf = (key) => english.get(key) ?? english.get(key.replace(PLURAL_SUFFIX, "$1_other")) ?? "";
const prose = (text) => text.replace(PLACEHOLDER, "0");

function assertNone(strings, isWrong) {
  assert.deepEqual(
    [...strings].filter(([key, text]) => isWrong(prose(text), prose(englishOf(key)))),
    []
  );
}

/** Abbreviations, cards, hand classes, and what all players write in English. */
const SHARED = /\b(?:[A-Z]{2,}s?|(?:[2-9TJQKA][cdhsx])+|[2-9TJQKA]{2}[so]?|Pro|3-?bet|bb|\d+-max)\b/g;
const KEPT_IN_SPANISH =
  /\b(?:all-in|preflop|flop|turn|river|showdown|stacks?|antes?|buy-ins?|heads-up|kicker|equity|leaks?|cash|limp|straddle|coach|online|pot odds|lojack|hijack|cutoff|tilt|turbo|rake|push|fold)\b/gi;
const SAME_IN_SPANISH = /\b(?:total|error|plan|normal|manual|final|individual|general|no|vs)\b/gi;
const hasWords = (text) => /[a-z]{2}/i.test(text.replace(SHARED, ""));

test("no English is left in Chinese", () => {
  assertNone(chinese, hasWords);
});

test("no English is left in Spanish", () => {
  assertNone(
    spanish,
    (text, source) =>
      text === source && hasWords(text.replace(KEPT_IN_SPANISH, "").replace(SAME_IN_SPANISH, ""))
  );
  assertNone(spanish, (text) => /(?<!\p{L})(the|and|you|your|with|of|to|is|for)(?!\p{L})/iu.test(text));
});

/** A poker word, and its everyday translations, which are wrong in a string where English has that word. */
const FALSE_FRIENDS = [
  [/\bcheck(s|ed)?\b(?! (it|them|the|your|that|this|and)\b)/i, /检查|支票/, /comprob|verific|cheque/i],
  [/\bcall/i, /呼叫|打电话/, /llama[rd]/i],
  [/\braise[sd]? to|^raise/i, /提高|举起/, /levant|criar/i],
  [/\bfold/i, /折叠/, /doblar\b|plegar/i],
  [/\briver/i, /河流/, /\brío/i],
  [/(?<!your |of |in |'s )\bturn\b/i, /转弯|回合/, /\b(giro|vuelta|turno)\b/i],
  [/\bbutton/i, /按键/, /tecla/i],
  [/\brange/i, /射程|区间/, /alcance|gama|intervalo/i],
  [/\bleak/i, /泄漏|泄露/, /filtraci|gotera/i],
  [/\bblind/i, /盲人|百叶窗/, /\bciegos?\b|persiana/i],
  [/\bpot\b/i, /锅|罐|沙袋/, /\b(olla|maceta|pozo)/i],
  [/\bstack/i, /堆栈/, /\bpilas?\b/i],
  [/all-in/i, /全部在内/, /todo (incluido|adentro)/i],
  [/straight|flush|full house/i, /冲洗|全家/, /derecha|colocación|casa llena/i],
  [/\b(suit|card)/i, /西装|卡片/, /traje|tarjeta/i],
  [/equity/i, /股权|公平/, /equidad|patrimonio/i],
  [/review|drill|coach/i, /评论|钻|长途汽车/, /reseña|taladro|autocar/i],
  [/\bsession|bubble|field size/i, /会话|气泡|字段/, /\bcampo/i],
  [/\bhero|\blive\b|\bposts?\b/i, /英雄|直播|发布/, /héroe|en directo|publica/i]
];

test("poker words are not translated as everyday words", () => {
  for (const [word, wrongChinese, wrongSpanish] of FALSE_FRIENDS) {
    assertNone(chinese, (text, source) => word.test(source) && wrongChinese.test(text));
    assertNone(spanish, (text, source) => word.test(source) && wrongSpanish.test(text));
  }
});

test("Chinese uses its own punctuation, with half-width letters and digits", () => {
  assertNone(chinese, (text) =>
    /\p{Script=Han}[,.:;?!()"]|[,:;?!()"] ?\p{Script=Han}|\.\.\.|[０-９Ａ-ｚ]/u.test(text)
  );
});

test("Spanish opens its questions and exclamations, and says tú", () => {
  const count = (text, mark) => text.split(mark).length;
  assertNone(
    spanish,
    (text) => count(text, "¿") !== count(text, "?") || count(text, "¡") !== count(text, "!")
  );
  assertNone(spanish, (text) => /\b(usted|ustedes|vosotros)\b/i.test(text));
});
