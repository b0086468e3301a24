import account from "../locales/zh-Hans/account.json";
import amounts from "../locales/zh-Hans/amounts.json";
import coach from "../locales/zh-Hans/coach.json";
import common from "../locales/zh-Hans/common.json";
import editor from "../locales/zh-Hans/editor.json";
import errors from "../locales/zh-Hans/errors.json";
import glossary from "../locales/zh-Hans/glossary.json";
import hands from "../locales/zh-Hans/hands.json";
import icm from "../locales/zh-Hans/icm.json";
import language from "../locales/zh-Hans/language.json";
import plans from "../locales/zh-Hans/plans.json";
import poker from "../locales/zh-Hans/poker.json";
import profile from "../locales/zh-Hans/profile.json";
import ranges from "../locales/zh-Hans/ranges.json";
import replay from "../locales/zh-Hans/replay.json";
import sessions from "../locales/zh-Hans/sessions.json";
import stats from "../locales/zh-Hans/stats.json";
import study from "../locales/zh-Hans/study.json";
import sync from "../locales/zh-Hans/sync.json";
import table from "../locales/zh-Hans/table.json";
import train from "../locales/zh-Hans/train.json";

export const CHINESE_CATALOG = {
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
