import account from "../locales/es/account.json";
import amounts from "../locales/es/amounts.json";
import coach from "../locales/es/coach.json";
import common from "../locales/es/common.json";
import editor from "../locales/es/editor.json";
import errors from "../locales/es/errors.json";
import glossary from "../locales/es/glossary.json";
import hands from "../locales/es/hands.json";
import icm from "../locales/es/icm.json";
import language from "../locales/es/language.json";
import plans from "../locales/es/plans.json";
import poker from "../locales/es/poker.json";
import profile from "../locales/es/profile.json";
import ranges from "../locales/es/ranges.json";
import replay from "../locales/es/replay.json";
import sessions from "../locales/es/sessions.json";
import stats from "../locales/es/stats.json";
import study from "../locales/es/study.json";
import sync from "../locales/es/sync.json";
import table from "../locales/es/table.json";
import train from "../locales/es/train.json";

export const SPANISH_CATALOG = {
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
