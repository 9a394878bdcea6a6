import { parseFeedSearch } from './parse-feed-search';

it.each([
  ['#抽選', '', 'lottery'],
  ['＃抽選　新宿', '新宿', 'lottery'],
  ['マルハン #新台 渋谷', 'マルハン 渋谷', 'newMachine'],
  ['#setting hint', '', 'setting'],
  ['#SettingHint', '', 'setting'],
  ['抽選', '抽選', undefined],
  ['#抽選会場', '抽選会場', undefined],
  ['#マルハン#新宿', 'マルハン 新宿', undefined],
  ['#', '', undefined],
])('reads %j as text (%j) and tag (%s)', (input, text, tag) => {
  expect(parseFeedSearch(input)).toEqual({ text, tag });
});
