import { counting, type Lexicon } from "./lexicon";

/** "UTG 2" is a seat, and "UTG 2x" a raise. */
const NO_SIZE = "(?!\\d|([.,]\\d)? (bb|x))";
/** "The big" is a seat, and "a big stack" is not. */
const NO_NOUN = "(?! (stack|raise|open|pair|pocket|ace|slick|hand|pot|bet|field|siz|suited|card|3 bet))";
/** "A table with 6" is a size, and "a table with 6bb" a stack. */
export const NO_STACK = "(?! \\w+([.,]\\d| \\w+)? (bb|big|blind|ciega))";
const MONEY = "(the )?(money|cash|itm)";
/** In "a squeeze spot" the action is the hero's own to choose. */
export const SPOT_NAME = "squeeze|re (shove|jam|steal)|3 bet|steal|shove|jam|push|open|rfi";

/** It also holds the abbreviations and loan words that players type in every language. */
export const ENGLISH: Lexicon = {
  positions: {
    UTG: "utg|under the gun",
    UTG1: `(utg|under the gun) (\\+|plus)? (1|one)${NO_SIZE}`,
    UTG2: `(utg|under the gun) (\\+|plus)? (2|two)${NO_SIZE}`,
    LJ: "lj|low? jack",
    HJ: "hj|hi(gh)? jack",
    CO: "co|cut off",
    BTN: "btn|bu|bt|otb|button|dealer( button)?",
    SB: `sb|small blind|small${NO_NOUN}`,
    BB: `bb|big blind|big${NO_NOUN}`
  },
  vaguePositions: { UTG: "ep|early position", HJ: "mp|mid(dle)? position", CO: "lp|late position" },
  actions: {
    open: "open(s|ed|ing|er)?|rfi|steal(s|ing)?",
    raise: "rais(es?|ed|er|ing)|makes it|iso(s|lates?)?|bets",
    limp: "(over )?limp(s|ed|ing|ers?)?|complet(es?|ed)",
    call: "(cold |over |flat )?call(s|ed|ing|ers?)?|flat(s|ted|ting)?",
    threeBet: "(3|three|4|four) ?b(et)?(s|ting)?|re rais(es?|ed|ing)|squeez(es?|ed|ing)",
    shove: "(re )?(shov(es?|ed|ing)|jam(s|med|ming)?)|push(es|ed|ing)?|rips( it)?|all in|moves in"
  },
  minimumRaise: "min(i|imum)? (rais(es?|ed|ing)|open(s|ed)?|clicks?)|mins|minr(s|aises?)?",
  stages: {
    LateReg:
      "late reg(istration)?|early (stages?|levels?|game|on|in (the|an?) (tournament|mtt|event))|first levels?",
    Middle: "mid(dle)? (stages?|game|levels?|(of the )?tournament)",
    Bubble: `(stone |money |soft |hard )?bubble|(near|close to|approaching|short of|not yet in) ${MONEY}|
      (\\d|one|two|three|few) (spots? |places? |players? )?(away )?(off|from) ${MONEY}`,
    HandForHand: "hand (for|4|by) hand|h4h|hfh",
    ITM: `itm|in ${MONEY}|(final table|ft) bubble|bubble of (the )?(final table|ft)|after the bubble|post bubble|bubble (has |just )?burst|cashed`,
    FinalTable: "final table|ft",
    HeadsUp: "heads? up|hu"
  },
  tables: { 9: "full (ring|table)" },
  numbers: {
    ...counting(1, 1, "one two|deuce three|trey four five six seven eight nine ten eleven twelve thirteen"),
    ...counting(14, 1, "fourteen fifteen sixteen seventeen eighteen nineteen"),
    ...counting(20, 10, "twenty thirty forty fifty sixty seventy eighty ninety hundred")
  },
  ranks: { A: "ace", K: "king", Q: "queen", J: "jack" },
  pairs: {
    ...counting(2, 1, "twos|deuces|ducks threes|treys fours fives sixes sevens eights nines"),
    T: "tens",
    J: "jacks",
    Q: "queens|ladies",
    K: "kings|cowboys",
    A: "aces|rockets|bullets"
  },
  suits: { s: "spades?|♠", h: "hearts?|♥", d: "diamonds?|♦", c: "clubs?|♣" },
  markers: {
    hero: "i('?m|'ve|'d)?|me|my(self)?|hero('s)?|we('re)?|us|our|you('re|r)?",
    villain:
      "(villains?|opponents?)('s)?|he|she|they|some(one|body)|every(one|body)( else)?|others|the rest|average|avg",
    versus: "vs\\.?|v|versus|against|fac(ing|es?)|after|behind|over",
    defend: "defen(d|ds|ding|se|ce)",
    with: "with|w/?|has|have|having|got|hold(s|ing)?|dealt|down to",
    stack: "stack(s|ed)?|deep",
    effective: "effective|eff|each",
    to: "to|for",
    and: "and|&|\\+|then|but|while|when|where|so",
    stop: "[,;:.!?¿¡\\n]",
    bigBlinds: "bbs|bigs|big blinds|blinds",
    times: "x|×|times",
    half: "and a half",
    seats: "max|handed|seats?|seater|man",
    players: "players?|people|guys?",
    tableOf: `table (of|for|with${NO_STACK})`,
    left: "left|remain(ing)?",
    pair: "pockets?( pair)?|pair",
    suited: "suited",
    offsuit: "off( suit(ed)?)?|unsuited",
    fold: "fold(s|ed|ing)?",
    not: "not?|no one|nobody|never|without|(do|does|did|is|are|has)n'?t",
    blindBattle: "bvb|blind (vs?\\.?|versus|on) blind|blind battle|battle of the blinds",
    firstToAct: "first to (act|speak)",
    // These would otherwise be misread as a table size or a stage.
    unknown:
      "(players? |people )?((left |yet |still )?to act|left behind)|(players?|people) (behind|in the pot)|(before (the )?|pre )bubble",
    filler: `[()[\\]]|who|gets|(${SPOT_NAME}) (spots?|drills?|scenarios?|ranges?|practice)|(push|shove|jam)(/| or | )fold|a|an|the|in|on|at|of|from|into|is|am|are|was|be|it|it's|'s|as|also|too|only|just|now|already|there|
      this|that|what|how|should|do|does|can|would|like|want|please|let's|give|make|create|generate|set up|
      drill|practi[cs]e|train(ing)?|study|play(ing)?|spots?|scenario|situation|hands?|cards|table|tournament|mtt|
      stage|position|seat(ed)?|sit(s|ting)?|pre( flop)?|action|title|win|turbo|about|around|during|goes|went|
      moves|comes|or|if|before|acts?|turn|first|next|pot|icm|short|random|any two|
      (every(one|body) (else )?|all )fold(s|ed)?|fold(s|ed)? (a?round|to)|unopened|
      (no one|nobody) (has )?(open(s|ed)|rais(es|ed)|enter(s|ed))|no limit|nlhe?|hold'?em`
  }
};
