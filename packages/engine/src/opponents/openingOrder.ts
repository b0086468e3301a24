import { classIndex } from "../cards";

// Best first, as a widening opening range takes them in. Playing well after the flop counts too.
const OPENING_ORDER = `
  AA KK QQ AKs JJ AKo AQs TT AJs KQs AQo 99 ATs KJs 88 QJs KTs AJo QTs JTs 77 A9s KQo A5s
  A8s 66 ATo K9s A7s A4s T9s KJo Q9s J9s A6s A3s 55
  K8s QJo 98s A2s KTo T8s 44 A9o K7s 87s
  QTo JTo Q8s K6s J8s 33 76s A8o K5s 97s 22 65s
  K4s A7o A5o Q7s Q6s T7s K9o J7s 86s K3s T9o 54s Q9o
  J9o A6o A4o K2s Q5s 75s 96s Q4s J6s T6s A3o K8o 64s Q3s J5s 98o T8o 85s A2o Q8o
  J8o J4s Q2s K7o 53s 87o J3s 95s 74s T5s K6o 43s T4s J2s 97o K5o Q7o T7o 63s 84s 76o J7o T3s
  K4o Q6o T2s 86o 52s 65o 94s K3o Q5o 93s 73s 42s K2o 92s 96o Q4o 54o 75o J6o T6o 62s 32s 83s 82s
  Q3o J5o 72s 64o 85o Q2o J4o 53o 95o J3o T5o 74o T4o J2o 43o 84o T3o 63o T2o 94o
  52o 93o 73o 42o 92o 62o 83o 32o 82o 72o`;

/** Hands just short of a call or a value raise that block strong hands or play well when called. */
const RERAISE_BLUFFS = "A5s A4s A3s A2s KTs K9s Q9s J9s T8s 87s 76s 65s AJo ATo KQo KJo";

const classesIn = (names: string): number[] => names.trim().split(/\s+/).map(classIndex);

export const CLASSES_BY_OPENING_VALUE: readonly number[] = classesIn(OPENING_ORDER);
export const BLUFFING_CLASSES: readonly number[] = classesIn(RERAISE_BLUFFS);
