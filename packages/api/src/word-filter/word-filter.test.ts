import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import bundledModels from '@rokuscope/shared/data/models.json' with { type: 'json' };
import { afterAll, describe, expect, it } from 'vitest';
import { useFeedApp } from '../../test/support/posts.ts';
import { findBlockedWord, parseWordList } from './word-list.ts';

describe('the bundled list', () => {
  const wordList = parseWordList(readFileSync('data/blocked-words.txt', 'utf8'));

  it.each([
    ['店員死ね', '死ね'],
    ['死\u200Bね', '死ね'],
    ['ｷﾁｶﾞｲ', 'キチガイ'],
    ['パチンコの打ち子募集', '打ち子募集'],
    ['Just ＫＩＬＬ\n yourself!', 'kill yourself'],
    ['お前kysだ', 'kys'],
    ['MARICON', 'maricon'],
    ['你去死吧', '去死吧'],
    ['이 개새끼야', '개새끼'],
  ])('finds in %j the word %s', (text, expected) => {
    expect(findBlockedWord(wordList, text)).toBe(expected);
  });

  it.each([
    'ﾊﾟﾁﾝｺでガチンコ勝負',
    'AT即死、爆死して養分になった。クソ台',
    'このハマりは死ねる',
    'リプレイプラスベルで殺された',
    'キン肉マンコラボ',
    'This machine is killing me; one grape in 200 games',
    'Skyscraper jackpot in Scunthorpe',
    '气死我了，输惨了',
    '오늘 죽었다, 시발점은 천장',
    'Esta máquina me mata',
  ])('allows %j', (text) => {
    expect(findBlockedWord(wordList, text)).toBeUndefined();
  });

  it('allows every text of the model catalogue', () => {
    expect(findBlockedWord(wordList, JSON.stringify(bundledModels))).toBeUndefined();
  });

  it.each(['data/halls.csv', 'data/stations.csv'])('allows every name in %s', (path) => {
    const lines = readFileSync(path, 'utf8').split('\n');
    expect(lines.filter((line) => findBlockedWord(wordList, line))).toEqual([]);
  });
});

describe('a blocked word', () => {
  const app = useFeedApp();
  const REJECTION = { status: 422, body: { code: 'blocked_word', details: { word: '死ね' } } };

  it('is refused in a post', async () => {
    expect(await app.sendPost({ text: '店員死ね' })).toMatchObject(REJECTION);
    expect(await app.listTexts()).toEqual([]);
  });

  it('is refused in a reply', async () => {
    expect(await app.sendReply(await app.createPost(), { text: '死ね' })).toMatchObject(REJECTION);
  });

  it('is refused in a display name', async () => {
    const response = await app.http.patch('/me').set(app.author.headers).send({ displayName: '死ね太郎' });
    expect(response).toMatchObject(REJECTION);
  });
});

describe('BLOCKED_WORDS_FILE', () => {
  const directory = mkdtempSync(join(tmpdir(), 'rokuscope-words-'));
  const path = join(directory, 'words.txt');
  writeFileSync(path, '\uFEFF# Saved by Notepad\r\nbanana\r\n');
  const app = useFeedApp({ BLOCKED_WORDS_FILE: path });
  afterAll(() => rmSync(directory, { recursive: true }));

  it.each([
    ['Banana', 422],
    ['死ね', 201],
  ])('replaces the bundled list, so that %s gets status %i', async (text, status) => {
    expect((await app.sendPost({ text })).status).toBe(status);
  });
});
