import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { Inject, Injectable } from '@nestjs/common';
import { SERVER_CONFIG, type ServerConfig } from '../config/config.ts';
import { ApiError } from '../http/api-error.ts';
import { findBlockedWord, parseWordList, type WordList } from './word-list.ts';

@Injectable()
export class WordFilterService {
  private readonly wordList: WordList;

  constructor(@Inject(SERVER_CONFIG) config: ServerConfig) {
    const path =
      config.BLOCKED_WORDS_FILE ?? createRequire(import.meta.url).resolve('#data/blocked-words.txt');
    this.wordList = parseWordList(readFileSync(path, 'utf8'));
  }

  /** Throws blocked_word with the word in `details`, so that the author knows what to change. */
  assertAllowedText(text: string): void {
    const word = findBlockedWord(this.wordList, text);
    if (word) throw new ApiError('blocked_word', 'The text contains a blocked word', { word });
  }
}
