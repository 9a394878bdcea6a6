import type { LabelTable } from './label-table';

/** Counters of bonuses, first hits and chance zones. */
export const bonusLabels: LabelTable = {
  初当り: {
    en: 'First hit',
    'zh-Hans': '初次中奖',
    'zh-Hant': '初次中獎',
    ko: '첫 당첨',
    es: 'Primer acierto',
  },
  初当り合算: {
    en: 'All first hits',
    'zh-Hans': '初次中奖合计',
    'zh-Hant': '初次中獎合計',
    ko: '첫 당첨 합산',
    es: 'Primeros aciertos',
  },
  '初当り（ボーナス＋AT直撃）': {
    en: 'First hit (bonus or direct AT)',
    'zh-Hans': '初次中奖（奖励＋AT直击）',
    'zh-Hant': '初次中獎（獎勵＋AT直擊）',
    ko: '첫 당첨(보너스+AT 직격)',
    es: 'Primer acierto (bono o AT directo)',
  },
  ボーナス初当り: {
    en: 'Bonus first hit',
    'zh-Hans': '奖励初次中奖',
    'zh-Hant': '獎勵初次中獎',
    ko: '보너스 첫 당첨',
    es: 'Primer acierto de bono',
  },
  CZ合算: { en: 'All CZ', 'zh-Hans': 'CZ合计', 'zh-Hant': 'CZ合計', ko: 'CZ 합산', es: 'Total de CZ' },
  エピソードボーナス: {
    en: 'Episode bonus',
    'zh-Hans': '剧情奖励',
    'zh-Hant': '劇情獎勵',
    ko: '에피소드 보너스',
    es: 'Bono de episodio',
  },
  大当り: { en: 'Jackpot', 'zh-Hans': '大奖', 'zh-Hant': '大獎', ko: '대당첨', es: 'Premio mayor' },
  ボーナス合算: {
    en: 'All bonuses',
    'zh-Hans': '奖励合计',
    'zh-Hant': '獎勵合計',
    ko: '보너스 합산',
    es: 'Total de bonos',
  },
  AT直撃: { en: 'Direct AT', 'zh-Hans': 'AT直击', 'zh-Hant': 'AT直擊', ko: 'AT 직격', es: 'AT directo' },
  ボーナス直撃: {
    en: 'Direct bonus',
    'zh-Hans': '奖励直击',
    'zh-Hant': '獎勵直擊',
    ko: '보너스 직격',
    es: 'Bono directo',
  },
  ボーナス高確: {
    en: 'High bonus odds',
    'zh-Hans': '奖励高概率',
    'zh-Hant': '獎勵高機率',
    ko: '보너스 고확률',
    es: 'Bono más probable',
  },
};
