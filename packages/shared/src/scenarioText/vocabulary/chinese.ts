import { SPOT_NAME } from "./english";
import type { Lexicon } from "./lexicon";

const MONEY = "(钱圈|奖励圈|奖金圈|奖圈|itm)";
/** 枪口加2 is a seat, and 枪口加2倍 a raise. */
const NO_SIZE = "(?![倍个x点]|\\.\\d|bb)";
const FOLDS = "(弃牌|弃掉|盖牌|弃)";

/** The traditional forms of the characters below, which some keyboards give. */
const TRADITIONAL =
  "槍關鈕莊間後開壓擠動遲時報註冊買氣發對決賽終極單滿員紅塊們別應禦護裡還籌碼記與著隨個點雜棄蓋錢獎勵進練習場況階兩沒";
const SIMPLIFIED =
  "枪关钮庄间后开压挤动迟时报注册买气发对决赛终极单满员红块们别应御护里还筹码记与着随个点杂弃盖钱奖励进练习场况阶两没";

export const simplified = (character: string): string =>
  SIMPLIFIED[TRADITIONAL.indexOf(character)] ?? character;

/** Numerals are read by rule, in `numerals.ts`. Ranks are typed as letters and digits. */
export const CHINESE: Lexicon = {
  positions: {
    UTG: "枪口位?",
    UTG1: `枪口位? (\\+|加) [1一]${NO_SIZE}`,
    UTG2: `枪口位? (\\+|加) [2二]${NO_SIZE}`,
    LJ: "低劫持?位?",
    HJ: "(劫持|高劫持?|劫)位?",
    CO: "关煞位?|关位",
    BTN: "按钮位?|庄家?位?",
    SB: "小盲注?位?",
    BB: "大盲注?位?"
  },
  vaguePositions: { UTG: "前位", HJ: "中位|中间位置", CO: "后位" },
  actions: {
    open: "开池|开局|率先加注|开|偷盲",
    raise: "加注|加",
    limp: "溜入|跛入|溜池|平跟入池|补盲|补齐",
    call: "跟注|平跟|冷跟|跟",
    threeBet: "再加注|反加|三次?加注|挤压",
    shove: "全下|全押|全压|全推|反推|梭哈|推"
  },
  minimumRaise: "(最小|迷你|最低)(加注|开池)",
  stages: {
    LateReg: "(延迟|延时|晚)(报名|注册|买入)|前期|早期|初期",
    Middle: "中期",
    Bubble: `${MONEY}?[硬软]?(泡沫|气泡)期?|(快要?进入?|接近|临近|还没有?进入?)${MONEY}`,
    HandForHand: "同步发牌|逐手(发牌)?|手对手",
    ITM: `${MONEY}|(决赛桌|ft)泡沫|泡沫(已经?)?(破裂?|过)`,
    FinalTable: "决赛桌|最终桌|终极桌|决赛",
    HeadsUp: "单挑|一对一"
  },
  tables: { 9: "满员桌|满桌" },
  numbers: {},
  ranks: {},
  pairs: {},
  suits: { s: "黑桃", h: "红桃|红心", d: "方块|方片", c: "梅花|草花" },
  markers: {
    hero: "我们?|自己|你|英雄",
    villain: "对手|对方|有人|别人|其他人|其余人?|所有人|大家|他|平均",
    versus: "面对|对抗|对阵|对上|应对|遇到",
    defend: "防守|防御|守盲|保护",
    with: "拿着?|拿到|持有?|手持|手里|有|剩下?|还剩|手牌|底牌|起手牌",
    stack: "筹码量?|记分牌|后手|码量|深度?",
    effective: "有效(筹码量?)?|每人",
    to: "到|至",
    and: "和|与|然后|接着|之后|随后|但是?|被",
    stop: "[。、]",
    bigBlinds: "个(大盲注?|盲注?|bb)|倍(大盲注?|bb)|盲",
    times: "倍",
    half: "个?半",
    seats: "个?人桌",
    players: "个?人|[个名位]玩家|家",
    left: "剩余",
    pair: "口袋对?子?|两张|一对|对子?",
    suited: "同花色?|同色",
    offsuit: "(非|不)同(花色?|色)|杂色|杂花",
    fold: FOLDS,
    not: "不|没有?人?|无人|未|非",
    blindBattle: "(盲注|盲位|大小盲)(大?战|对抗|对决)",
    firstToAct: "(第一个|最先|首先)(行动|入池|说话)",
    unknown: "(后面|身后)还?[有剩]? [\\d一二两三四五六七八]+ (个?人|家)",
    filler: `[【】]|(${SPOT_NAME}|挤压|反推|偷盲|全下) 的?(场景|局面|练习|训练|范围)|在|是|的|了|也|都|就|才|又|还|只|已经?|进入?|现在|目前|这时|此时|直接|先|前面|后面|轮到|位置?|坐|处于|从|
      想要?|要|练习?|训练|一下|请|帮|给|生成|来|一个|一手|个|场景|局面|情况|阶段|时候?|比赛|锦标赛|桌上?|牌|玩家|该|
      应该|怎么(办|打)?|如何|打|吗|呢|第一次|行动|翻牌?前|做|选择|争夺?冠军?|左右|大约|里|中|上|入池|还是|向|
      (其他人|所有人|大家|前面)(全都|全部|都|全)?${FOLDS}|(无人|没有?人)(入池|开池|加注)`
  }
};
