import type { LabelTable } from './label-table';

/** Common endings of labels. {{name}} is the text before the ending. */
export const suffixLabels: LabelTable = {
  初当り: {
    en: '{{name}} first hit',
    'zh-Hans': '{{name}}初次中奖',
    'zh-Hant': '{{name}}初次中獎',
    ko: '{{name}} 첫 당첨',
    es: 'Primer acierto de {{name}}',
  },
  終了画面: {
    en: '{{name}} end screen',
    'zh-Hans': '{{name}}结束画面',
    'zh-Hant': '{{name}}結束畫面',
    ko: '{{name}} 종료 화면',
    es: 'Pantalla final de {{name}}',
  },
  トロフィー: {
    en: '{{name}} trophy',
    'zh-Hans': '{{name}}奖杯',
    'zh-Hant': '{{name}}獎盃',
    ko: '{{name}} 트로피',
    es: 'Trofeo {{name}}',
  },
  スタンプ: {
    en: '{{name}} stamp',
    'zh-Hans': '{{name}}印章',
    'zh-Hant': '{{name}}印章',
    ko: '{{name}} 스탬프',
    es: 'Sello {{name}}',
  },
  枚: {
    en: '{{name}} medals',
    'zh-Hans': '{{name}}枚',
    'zh-Hant': '{{name}}枚',
    ko: '{{name}}매',
    es: '{{name}} fichas',
  },
  枠: {
    en: '{{name}} frame',
    'zh-Hans': '{{name}}框',
    'zh-Hant': '{{name}}框',
    ko: '{{name}} 테두리',
    es: 'Marco: {{name}}',
  },
  背景: {
    en: '{{name}} background',
    'zh-Hans': '{{name}}背景',
    'zh-Hant': '{{name}}背景',
    ko: '{{name}} 배경',
    es: 'Fondo: {{name}}',
  },
  点灯: {
    en: '{{name}}, steady',
    'zh-Hans': '{{name}}常亮',
    'zh-Hant': '{{name}}恆亮',
    ko: '{{name}} 점등',
    es: '{{name}}, luz fija',
  },
  点滅: {
    en: '{{name}}, flashing',
    'zh-Hans': '{{name}}闪烁',
    'zh-Hant': '{{name}}閃爍',
    ko: '{{name}} 점멸',
    es: '{{name}}, parpadeo',
  },
};
