import account from "../locales/en/account.json";
import amounts from "../locales/en/amounts.json";
import coach from "../locales/en/coach.json";
import common from "../locales/en/common.json";
import editor from "../locales/en/editor.json";
import errors from "../locales/en/errors.json";
import glossary from "../locales/en/glossary.json";
import hands from "../locales/en/hands.json";
import icm from "../locales/en/icm.json";
import language from "../locales/en/language.json";
import plans from "../locales/en/plans.json";
import poker from "../locales/en/poker.json";
import profile from "../locales/en/profile.json";
import ranges from "../locales/en/ranges.json";
import replay from "../locales/en/replay.json";
import sessions from "../locales/en/sessions.json";
import stats from "../locales/en/stats.json";
import study from "../locales/en/study.json";
import sync from "../locales/en/sync.json";
import table from "../locales/en/table.json";
import train from "../locales/en/train.json";

export const ENGLISH_CATALOG = {
  account,
  amounts,
  coach,
  common,
  editor,
  errors,
  glossary,
  hands,
  icm,
  language,
  plans,
  poker,
  profile,
  ranges,
  replay,
  sessions,
  stats,
  study,
  sync,
  table,
  train
};
