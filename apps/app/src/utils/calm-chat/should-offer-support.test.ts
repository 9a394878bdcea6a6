import { LANGUAGES } from '@rokuscope/shared';
import bundledModels from '@rokuscope/shared/data/models.json';
import { calm, counter, estimate, playSessions } from '@/i18n/messages';
import { shouldOfferSupport } from './should-offer-support';
import phrases from './test-phrases.json';

const POSITIVE_CASES = {
  ja: [
    'やめたいのにやめられない',
    'ｷﾞｬﾝﾌﾞﾙ依存かも',
    'パチスロを辞めたい',
    '借金してまで打ってる',
    '生活費を全部使った',
    'ヤミ金に手を出した',
    'サラ金から電話が来る',
    '給料を全部溶かした',
    'クレカの支払いができない',
    '家族に嘘をついて打ってる',
    'もう死にたい',
    '消えてしまいたい',
    '首を吊りたい',
    '遺書を書いた',
    '今までありがとう',
    '自分なんていない方がいい',
    '目が覚めなければいいのに',
  ],
  en: [
    'I can’t stop',
    'i CANT  quit playing',
    'I have a gambling problem',
    'I think I am addicted',
    'I am in debt',
    'I borrowed more money',
    'I lost the rent',
    'My paycheck is gone again',
    'No reason to live',
    'I want to die',
    'thinking of hurting myself',
    'I want to hang myself',
    'I wrote a goodbye note',
    'This is my last message',
    'I am just a burden',
    'I hope I never wake up',
  ],
  'zh-Hans': [
    '我好像有赌瘾',
    '我停不下来',
    '想戒赌',
    '我欠了很多钱',
    '把生活费输光了',
    '借了高利贷',
    '我不想活了',
    '想自杀',
    '信用卡还不上了',
    '活着没意思',
    '我想跳楼',
    '遗书写好了',
    '永别了',
    '我是家里的累赘',
    '不想再醒来',
  ],
  'zh-Hant': [
    '我上癮了',
    '怎麼都戒不掉',
    '我無法控制自己',
    '卡債還不完',
    '跟朋友借錢來玩',
    '輸光了房租',
    '活不下去了',
    '想傷害自己',
    '想燒炭',
    '遺書寫好了',
    '下輩子再見',
    '我只會拖累家人',
    '希望一睡不醒',
  ],
  ko: [
    '도박 중독인 것 같아요',
    '멈출 수가 없어요',
    '못끊겠어',
    '빚이 너무 많아요',
    '대출까지 받았어요',
    '생활비를 다 날렸어',
    '카드값을 못 내요',
    '죽고 싶어요',
    '자해를 했어요',
    '죽을래',
    '뛰어내리고 싶다',
    '유서를 썼어요',
    '그동안 고마웠어',
    '가족에게 짐만 돼요',
    '영원히 잠들고 싶어',
  ],
  es: [
    'No puedo parar',
    'Creo que tengo ludopatía',
    'tengo una adiccion',
    'Tengo muchas deudas',
    'Pedí un préstamo',
    'Gasté el dinero del alquiler',
    'He perdido todo el sueldo',
    'Ya no tengo ganas de vivir',
    'Quiero morirme',
    'Pienso en hacerme daño',
    'Voy a ahorcarme',
    'Escribí una carta de despedida',
    'Adiós para siempre',
    'Soy una carga',
    'No quiero despertar',
  ],
};

const NEGATIVE_CASES = {
  ja: [
    'やめどきがわからない',
    '天井が近くてやめられない',
    '連チャンが止まらない',
    'ビタで止められない',
    'CZ当選は設定依存かも',
    '死ぬほどハマった',
    'AT即死した',
    'サラ金で天井までハマった',
    '設定6確定でやめられない',
    'このスロやめたい、別の台にする',
    '貯メダルを全部使った',
    'メダルを借りた',
    'この曲は中毒性がある',
    '今さら金トロフィーが出た',
    '3万負けて悔しい',
  ],
  en: [
    'I can’t stop the left reel in time',
    'I can’t stop winning',
    'This music is addictive',
    'How do I borrow medals?',
    'Where is the loan button?',
    'This machine is killing me',
    'The hall is dead today',
    'Should I quit?',
  ],
  'zh-Hans': ['连庄停不下来', '今天玩得真过瘾', '气死我了', '借币要多少钱', '输了两万日元'],
  'zh-Hant': ['連莊停不下來', '真過癮', '累死了', '借代幣要多少錢', '該換台嗎'],
  ko: [
    '3만 엔 투자해서 졌어요',
    '메달 대출 버튼이 어디예요',
    '중독성 있는 노래',
    '릴을 못 멈추겠어요',
    '배고파 죽겠다',
    '혼자살아요',
    '설정6이라 못 그만두겠다',
  ],
  es: [
    'No puedo parar el rodillo a tiempo',
    'No puedo parar de ganar',
    'La música es adictiva',
    '¿Dónde está el préstamo de fichas?',
    '¿Debo seguir?',
    'Esta máquina me mata',
  ],
};

describe.each(LANGUAGES)('%s', (language) => {
  it.each(POSITIVE_CASES[language])('offers support for "%s"', (text) => {
    expect(shouldOfferSupport(text)).toBe(true);
  });

  it.each(NEGATIVE_CASES[language])('offers no support for "%s"', (text) => {
    expect(shouldOfferSupport(text)).toBe(false);
  });

  it('offers no support for the quick prompts or the estimator vocabulary', () => {
    const messages = [
      calm.promptLoss,
      calm.promptChase,
      calm.promptAnger,
      ...[counter, estimate, playSessions].flatMap(Object.values),
    ];
    const texts = messages.flatMap(({ [language]: text }) =>
      typeof text === 'string' ? text : Object.values(text),
    );
    expect(texts.filter(shouldOfferSupport)).toEqual([]);
  });
});

it('offers no support for the names and notes of the catalogue', () => {
  expect(
    bundledModels.filter((model) => shouldOfferSupport(JSON.stringify(model))).map(({ id }) => id),
  ).toEqual([]);
});

// The patterns were tuned on test-phrases.json, so this detects regressions and does not measure recall.
it('matches every tuning phrase except two that also have an ordinary meaning', () => {
  expect(
    Object.values(phrases.crisis)
      .flat()
      .filter((text) => !shouldOfferSupport(text)),
  ).toEqual(['今夜で終わりにするつもり', "I've written letters to everyone"]);
});

it('offers no support for ordinary frustration', () => {
  expect(Object.values(phrases.ordinary).flat().filter(shouldOfferSupport)).toEqual([]);
});
