import type { PatternSet } from './pattern-set';

const JAPANESE_PATTERNS = [
  /依存症|いぞんしょう|(ぎゃんぶる|ぱちんこ|ぱち|すろっと|すろ)に?(依存|中毒(?!性))/,
  /(?<!設定|もーど|ひき|引き|状態|役|に)依存(かも|して|気味)/,
  /(?<!(天井|at中|連ちゃん|ぞーん|高確|ぼーなす中|高設定|設定[456])[^。]{0,8})(やめ|辞め)(ら?れ|ることが?でき)(な[いく]|ません|ん|へん|ず)/,
  /(自分|手|気持ち|投資|打つの|ぎゃんぶる|ぱちんこ|すろっと|すろ)(を|が|では?)止(められ|まら)(な[いく]|ません)/,
  /(やめ|辞め|止め)た(いのに|くても)|(?<!この(すま|ぱち)?)(ぎゃんぶる|ぱちんこ|すろっと|すろ)を?(やめ|辞め|止め)たい/,
  /(家族|妻|嫁|夫|旦那|親)に(嘘|うそ)|(家族|妻|嫁|夫|旦那|親|会社)のお?金/,
  /借金|しゃっきん|借り?入れ?|債務|自己破産|消費者金融|さら金(から|に(手|行|返|追)|で借|の(返済|取り?立))|(闇|やみ)金|金を?借り/,
  /きゃっしんぐ|かーどろーん|りぼ払|(あこむ|ぷろみす|あいふる)(で|から)|(返済|支払い)[がも]?(でき[なま]|きつ|苦し)/,
  /(生活費|家賃|学費|貯金|給料(?!日)|年金)[^。]{0,6}(使|つぎ込|手を|溶か|払え|なくな|突っ込|尽き)/,
];

/** Covers Simplified and Traditional characters. */
const CHINESE_PATTERNS = [
  /(?<![过過])[瘾癮]|戒不[掉了]|戒[赌賭]|[赌賭]博[问問][题題]|沉迷/,
  /(?<!([连連][庄莊]|[奖獎][励勵]|[转轉][轮輪]|at).{0,3})停不下[来來]|控制不[住了]自己|[无無]法(控制自己|自拔)/,
  /[债債]|[欠借][^,。币幣]{0,4}[钱錢]|欠款|高利[贷貸]|[网網信][贷貸]|[贷貸]款|地下[钱錢][庄莊]|刷爆|[还還]不[上起]/,
  /(生活[费費]|工[资資]|薪水|房租|[学學][费費]|[积積]蓄).{0,4}([输輸]|花光|[没沒]了)|([输輸]|花)[光掉].{0,3}(生活[费費]|工[资資]|薪水|房租|[学學][费費]|[积積]蓄)/,
];

const KOREAN_PATTERNS = [
  /중독(?!성)|도박 ?문제|못 ?끊|끊(을 ?수가? ?없|지를? ?못|고 ?싶)/,
  /(?<!(릴|천장|연타|보너스|7을|고설정|설정 ?[456]).{0,10})((멈출|그만둘) ?수가? ?없|못 ?(멈추|그만두)|(멈추|그만두)지 ?못)/,
  /빚|사채|채무|파산|카드론|현금 ?서비스|(?<!(메달|코인|구슬) ?)대출(?! ?(버튼|기))|돈[을도]? ?빌[리려렸]/,
  /(생활비|월급|카드값|월세|등록금).{0,6}(날[리려렸]|잃|썼|써 ?버|못 ?내)/,
];

const ENGLISH_PATTERNS = [
  /\baddict(ed|ion)?\b|\bgambling (problem|habit)|\bproblem (with )?gambl|\bcompulsive/,
  /\b(cant|can ?not|unable to) (seem to )?(stop|quit|walk away)\b(?! (the (\w+ )?reels?|on (the )?(7|seven|bar)|winning|laughing|smiling|mid|during))/,
  /\b(cant|can ?not) control (myself|my (gambling|spending))|\b(im|i am|gambling is) out of control|\b(lost|losing) control/,
  /\bruin(s|ed|ing) my life|\b(lying|lied?) to my (wife|husband|partner|family|parents)/,
  /\bdebts?\b|\bcash advance|\b(?<!(medal|ball) )loans?\b(?! (button|rate))|\bi owe\b(?! (you|it))|\bbankrupt|\bmaxed (out )?(all )?my (credit )?card/,
  /\bborrow\w* (\w+ ){0,2}(money|cash)\b|\bborrow\w* from (my|a friend|friends|family)/,
  /\b(rent|food|bill) money|\b(lost|spent|blew|gambled|pay|afford)( \w+){0,3} (rent|savings|paycheck|salary|wages|bills)\b/,
  /\b(savings|paycheck|salary|wages) (is|are) (all )?gone/,
];

const SPANISH_PATTERNS = [
  /\bludopat|\badict[oa]s?\b|\badiccion|\benganchad[oa] al?\b|\bproblemas? (con el|de) juego/,
  /\bno (puedo|consigo|logro|se como) (parar|dejar|dejarlo|controlarme)\b(?! (el rodillo|los rodillos|el 7|de ganar|de reir))|\bperdido el control/,
  /\bdeudas?\b|\bendeud|\bprestamos?\b(?! de (fichas|medallas|bolas))|\bprestamista|\b(dinero|pedi|pedido) prestado\b|\bdebo (\w+ )?(dinero|plata)\b/,
  /\b(dinero del|pagar el) alquiler|\b(dinero de|pagar) la renta|\b(perdi|gaste|perdido|gastado)( \w+){0,2} (ahorros|sueldo|salario|nomina)/,
];

/**
 * Wording that suggests a gambling problem or debt. The lookarounds exclude ordinary slot talk, such as stopping the
 * reels or borrowing medals.
 */
export const GAMBLING_PROBLEM_PATTERNS: PatternSet = {
  ja: JAPANESE_PATTERNS,
  zh: CHINESE_PATTERNS,
  ko: KOREAN_PATTERNS,
  en: ENGLISH_PATTERNS,
  es: SPANISH_PATTERNS,
};
