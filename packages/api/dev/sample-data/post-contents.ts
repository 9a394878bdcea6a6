import type { PlaySessionSnapshot } from '@rokuscope/shared';
import type { ReportRequest } from '../../src/moderation/moderation.schemas.ts';
import type { PostRequest } from '../../src/posts/posts.schemas.ts';
import { drawDataCounter, drawDiffGraph, drawLotteryTicket, drawReels } from './post-pictures.ts';

export type SamplePost = Pick<PostRequest, 'text' | 'tag'> & {
  ageMinutes: number;
  hallId?: string;
  modelId?: string;
  snapshot?: PlaySessionSnapshot;
  lottery?: PostRequest['lottery'];
  pictures?: string[];
  likeCount: number;
  replies?: string[];
  reportReasons?: ReportRequest['reason'][];
};

export const SAMPLE_AUTHOR_NAMES = [
  'ぶどう係',
  '朝イチ組',
  'はなはな',
  'ペカリ待ち',
  '仕事帰りのケン',
  'ビタ押し修行中',
  'データ好きのミオ',
  '週末スロッター',
  'Alex',
  'のんびり5スロ',
  '角台ハンター',
  'リーチ目ノート',
];

/** Newest first. The halls and the events are fictional. */
export const SAMPLE_POSTS: SamplePost[] = [
  {
    ageMinutes: 3,
    tag: 'setting',
    text: 'REG先行でぶどうも良好。夕方まで粘ります。',
    hallId: 'sample_shinjuku',
    modelId: 'my-juggler-v',
    snapshot: { games: 4120, big: 15, reg: 17, koyaku: { grape: 721 } },
    likeCount: 11,
    replies: [
      'そのREGは期待しちゃいますね。',
      '同じ島にいます。こちらは合算1/170で様子見中です。',
      '結果の報告、楽しみにしてます！',
    ],
  },
  {
    ageMinutes: 26,
    tag: 'lottery',
    text: '今朝の抽選は約320人。先頭は新台へ、ジャグラーは150番でも座れました。',
    hallId: 'sample_ikebukuro',
    lottery: { drawnNumber: 148, entrantCount: 320 },
    likeCount: 8,
    replies: ['先週より増えてますね。情報ありがとうございます。', '締め切りは何時でしたか？'],
  },
  {
    ageMinutes: 48,
    tag: 'newMachine',
    text: '初打ち。光った瞬間がやっぱり気持ちいいです。',
    modelId: 'king-hanahana',
    likeCount: 6,
  },
  {
    ageMinutes: 95,
    tag: 'setting',
    text: '前半は沈みましたが、昼から右肩上がり。久しぶりにきれいなグラフになりました。',
    hallId: 'sample_nishiguchi',
    modelId: 'im-juggler-ex',
    pictures: [
      drawReels([0, 0, 0]),
      drawDataCounter(5230, 22, 19),
      drawDiffGraph([0, -220, -410, -150, -380, 120, 460, 310, 880, 1150, 990, 1540]),
    ],
    likeCount: 10,
    replies: ['お見事です！'],
  },
  {
    ageMinutes: 140,
    tag: 'status',
    text: 'サンプルホール新宿、いまの稼働は7割くらい。ノーマルタイプは空きがあります。',
    likeCount: 4,
  },
  {
    ageMinutes: 190,
    tag: 'other',
    text: 'ビタ押しの成功率がやっと8割を超えました。リズムで押すのがコツかも。',
    modelId: 'disc-up-2',
    likeCount: 9,
    replies: ['自分はまだ6割です…', '疲れてくると落ちるので、休憩も大事ですよ。'],
  },
  {
    ageMinutes: 260,
    tag: 'setting',
    text: '数字がついてこないので、予算内でヤメ。こういう日は早く帰るに限ります。',
    hallId: 'sample_sanchome',
    modelId: 'funky-juggler-2',
    snapshot: { games: 2600, big: 6, reg: 3, koyaku: {} },
    likeCount: 7,
    replies: ['ナイス判断です。'],
  },
  {
    ageMinutes: 330,
    tag: 'lottery',
    text: '一桁を引いたのは今年初めて。並びは90人ほどでした。',
    hallId: 'sample_nishiguchi',
    pictures: [drawLotteryTicket(7), drawReels([3, 3, 3])],
    likeCount: 9,
  },
  {
    ageMinutes: 410,
    tag: 'other',
    text: 'First time in a Japanese hall! The staff kindly showed me how the card unit works. Bring earplugs.',
    hallId: 'sample_shinjuku',
    likeCount: 11,
    replies: ['ようこそ！楽しんでください。'],
  },
  {
    ageMinutes: 520,
    tag: 'status',
    text: '低貸しコーナーは空いていて快適。休憩スペースに充電器が増えていました。',
    hallId: 'sample_sanchome',
    likeCount: 3,
  },
  {
    ageMinutes: 780,
    tag: 'other',
    text: '絶対に勝てる攻略法、今だけ特別価格で教えます。興味のある人は連絡ください。',
    likeCount: 0,
    reportReasons: ['spam', 'spam', 'misinformation'],
  },
  {
    ageMinutes: 1300,
    tag: 'other',
    text: '今日の出目コレクション。この瞬間のために打っています。',
    modelId: 'shin-hanabi',
    pictures: [drawReels([0, 1, 0]), drawReels([2, 0, 0]), drawReels([1, 1, 1]), drawReels([0, 0, 0])],
    likeCount: 8,
  },
  {
    ageMinutes: 1500,
    tag: 'newMachine',
    text: '入替で北斗が増台されていました。夜でもほぼ満席です。',
    hallId: 'sample_ikebukuro',
    modelId: 'smart-hokuto-no-ken',
    likeCount: 5,
  },
  {
    ageMinutes: 1750,
    tag: 'lottery',
    text: '雨のせいか抽選は60人だけ。整列は裏口側に変わっていたので注意。',
    lottery: { drawnNumber: null, entrantCount: 60 },
    hallId: 'sample_shinjuku',
    likeCount: 6,
  },
  {
    ageMinutes: 2100,
    tag: 'setting',
    text: '良くも悪くもない数字。もう少しだけ回して判断します。',
    hallId: 'sample_ikebukuro',
    modelId: 'king-hanahana',
    snapshot: { games: 1800, big: 7, reg: 4, koyaku: {} },
    likeCount: 2,
  },
  {
    ageMinutes: 2700,
    tag: 'status',
    text: '今日はどの島も静かでした。見回っただけで帰ります。',
    hallId: 'sample_nishiguchi',
    pictures: [drawDiffGraph([0, 150, -120, -60, -340, -280, -510, -620])],
    likeCount: 4,
    reportReasons: ['other'],
  },
  {
    ageMinutes: 3000,
    tag: 'newMachine',
    text: 'やっと座れました。音が良くて、つい長居しそうになります。',
    hallId: 'sample_sanchome',
    modelId: 'monkey-turn-v',
    likeCount: 5,
  },
  {
    ageMinutes: 3600,
    tag: 'other',
    text: '小役を数え始めてから、ヤメどきで迷うことが減りました。',
    likeCount: 10,
    replies: ['わかります。記録すると冷静になれますよね。'],
  },
  {
    ageMinutes: 4300,
    tag: 'setting',
    text: '閉店前のデータ。REGがしっかり付いている台が並んでいました。',
    hallId: 'sample_shinjuku',
    modelId: 'my-juggler-v',
    pictures: [drawDataCounter(8140, 33, 31)],
    likeCount: 7,
  },
  {
    ageMinutes: 5000,
    tag: 'lottery',
    text: '土曜の抽選は約200人。後ろの番号だったので喫茶店に変更しました。',
    hallId: 'sample_sanchome',
    likeCount: 6,
  },
  {
    ageMinutes: 5900,
    tag: 'newMachine',
    text: 'Tried this one today. Simple enough for a beginner like me.',
    modelId: 'gogo-juggler-3',
    likeCount: 4,
  },
  {
    ageMinutes: 7200,
    tag: 'status',
    text: '平日の午前はとても空いています。ゆっくり練習したい人向け。',
    hallId: 'sample_ikebukuro',
    likeCount: 3,
  },
];
