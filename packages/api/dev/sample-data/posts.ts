import { randomUUID } from 'node:crypto';
import type { INestApplicationContext } from '@nestjs/common';
import { createPlayReport } from '@rokuscope/shared';
import { Database } from '../../src/database/database.ts';
import { getMediaId } from '../../src/media/media.schemas.ts';
import { MediaService } from '../../src/media/media.service.ts';
import { ModelsService } from '../../src/models/models.service.ts';
import { ModerationService } from '../../src/moderation/moderation.service.ts';
import { PostsRepository, type NewPost } from '../../src/posts/posts.repository.ts';
import { RepliesRepository } from '../../src/posts/replies/replies.repository.ts';
import { SAMPLE_AUTHOR_NAMES, SAMPLE_POSTS, type SamplePost } from './post-contents.ts';
import { renderPicture } from './post-pictures.ts';

const PICTURE_HUES = [325, 265, 215, 285];

function getPastTime(ageMinutes: number): Date {
  return new Date(Date.now() - ageMinutes * 60_000);
}

/** Returns no ids when the authors already exist. */
async function insertAuthors(database: Database): Promise<string[]> {
  const { rows } = await database.query<{ id: string }>(
    `INSERT INTO users (email, display_name)
     SELECT 'sample-author-' || number || '@example.com', name FROM unnest($1::text[]) WITH ORDINALITY AS authors (name, number)
         ON CONFLICT DO NOTHING RETURNING id`,
    [SAMPLE_AUTHOR_NAMES],
  );
  return rows.map(({ id }) => id);
}

async function buildPost(
  app: INestApplicationContext,
  sample: SamplePost,
  authorId: string,
): Promise<NewPost> {
  const { text, tag, hallId = null, modelId = null, lottery = null, snapshot, pictures = [] } = sample;
  const model = modelId ? await app.get(ModelsService).getModel(modelId) : undefined;
  const playReport = snapshot && model?.kind === 'slot' ? createPlayReport(model, snapshot) : null;
  const photos = await Promise.all(
    pictures.map(async (picture, index) => {
      const { url } = await app
        .get(MediaService)
        .storeImage(authorId, await renderPicture(picture, PICTURE_HUES[index]));
      return url;
    }),
  );
  return {
    id: randomUUID(),
    authorId,
    text,
    tag,
    hallId,
    modelId,
    playReport,
    lottery,
    mediaIds: photos.map(getMediaId),
  };
}

async function insertSamplePost(
  app: INestApplicationContext,
  sample: SamplePost,
  [authorId, ...readerIds]: string[],
): Promise<void> {
  const { ageMinutes, likeCount, replies = [], reportReasons = [] } = sample;
  const postsRepository = app.get(PostsRepository);
  const repliesRepository = app.get(RepliesRepository);
  const post = await buildPost(app, sample, authorId);

  await app.get(Database).runTransaction(async (transaction) => {
    await postsRepository.insertPost(transaction, post, getPastTime(ageMinutes));
    await app.get(MediaService).attachMedia(transaction, post.mediaIds, authorId, post.id);
    for (const readerId of readerIds.slice(0, likeCount))
      await postsRepository.updateLike(transaction, post.id, readerId, true);
    for (const [index, text] of replies.entries()) {
      const reply = { id: randomUUID(), postId: post.id, authorId: readerIds[index], text };
      await repliesRepository.insertReply(transaction, reply, getPastTime(ageMinutes / (index + 2)));
    }
    await repliesRepository.updateReplyCount(transaction, post.id);
  });
  for (const [index, reason] of reportReasons.entries())
    await app.get(ModerationService).createReport({ postId: post.id, reason }, readerIds[index]);
}

export async function loadSamplePosts(app: INestApplicationContext): Promise<void> {
  const userIds = await insertAuthors(app.get(Database));
  if (userIds.length < SAMPLE_AUTHOR_NAMES.length) return;

  for (const [index, sample] of [...SAMPLE_POSTS.entries()].reverse()) {
    const authorIndex = index % userIds.length;
    await insertSamplePost(app, sample, [...userIds.slice(authorIndex), ...userIds.slice(0, authorIndex)]);
  }
}
