import { LANGUAGES, MAX_CALM_HISTORY_COUNT, type Language } from '@rokuscope/shared';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import type { CalmReply, CalmRequest } from '@/api/generated/client';
import { RecordCollection } from '@/storage/record-collection';
import { StoredValue } from '@/storage/stored-value';
import { shouldOfferSupport } from '@/utils/calm-chat/should-offer-support';
import { sortNewestFirst } from '@/utils/sort-newest-first';

const calmMessageSchema = z.object({
  id: z.string(),
  text: z.string(),
  at: z.iso.datetime(),
  lang: z.enum(LANGUAGES),
  /** Null until the AI replies. A repeated request overwrites it, so a message never has two replies. */
  replyText: z.string().nullable(),
  needsSupport: z.boolean(),
});

export type CalmMessage = z.infer<typeof calmMessageSchema>;

/** Never synchronised with the server. */
export const calmMessageCollection = new RecordCollection({
  name: 'calm-messages',
  scope: 'owner',
  schema: calmMessageSchema,
  getGroups: ({ at }) => [at.slice(0, 7)],
});

/** The text that is typed but not yet sent. */
export const calmDraftValue = new StoredValue({
  name: 'calm-draft',
  scope: 'owner',
  schema: z.object({ text: z.string() }),
});

export function saveCalmDraft(text: string): void {
  void calmDraftValue.set({ text });
}

export function addCalmMessage(text: string, lang: Language): CalmMessage {
  const message = {
    id: randomUUID(),
    text,
    at: new Date().toISOString(),
    lang,
    replyText: null,
    needsSupport: shouldOfferSupport(text),
  };
  void calmMessageCollection.save(message);
  return message;
}

/** Does nothing when the message was cleared, or belongs to an account that has signed out. */
export function saveCalmReply({ messageId, text, needsSupport }: CalmReply): void {
  const message = calmMessageCollection.get(messageId);
  if (!message) return;
  void calmMessageCollection.save({
    ...message,
    replyText: text,
    needsSupport: message.needsSupport || needsSupport,
  });
}

export async function clearCalmMessages(): Promise<void> {
  await calmMessageCollection.load('all');
  for (const { id } of calmMessageCollection.listLoaded()) void calmMessageCollection.remove(id);
}

/** Returns a copy, oldest first. */
export function sortCalmMessages(messages: CalmMessage[]): CalmMessage[] {
  return sortNewestFirst(messages, ({ at }) => at).reverse();
}

/**
 * Returns the exchanges before `message`. A message without a reply is omitted: if the provider's filter refuses its
 * text, it would refuse every later request too.
 */
export function getCalmHistory(message: CalmMessage): CalmRequest['history'] {
  return sortCalmMessages(calmMessageCollection.listLoaded())
    .filter(({ at }) => at < message.at)
    .flatMap(({ text, replyText }) =>
      replyText === null
        ? []
        : [
            { role: 'user' as const, text },
            { role: 'ai' as const, text: replyText },
          ],
    )
    .slice(-MAX_CALM_HISTORY_COUNT);
}
