import { POST_TAGS } from '@rokuscope/shared';
import type { PostTag } from '@/api/generated/client';
import { feed } from '@/i18n/messages';

type FeedSearch = { text: string; tag: PostTag | undefined };

/** Matches # and the tag's name in any language, with or without its spaces. */
function createHashtagPattern(tag: PostTag): RegExp {
  const names = Object.values(feed[tag]).map((name) => name.replaceAll(' ', ' ?'));
  return new RegExp(`#(${names.join('|')})(?=[\\s#]|$)`, 'i');
}

/** Reads a tag's name after # as that tag. Any other hashtag is searched as a plain word. */
export function parseFeedSearch(input: string): FeedSearch {
  const text = input.replaceAll('＃', '#');
  const tag = POST_TAGS.find((candidate) => createHashtagPattern(candidate).test(text));
  const otherText = tag ? text.replace(createHashtagPattern(tag), '') : text;
  return { text: otherText.replace(/[#\s]+/g, ' ').trim(), tag };
}
