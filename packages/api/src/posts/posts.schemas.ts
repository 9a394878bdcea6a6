import {
  getVerdict,
  MAX_LOTTERY_NUMBER,
  MAX_POST_LENGTH,
  MAX_POST_PHOTOS,
  PLAY_REPORT_BASES,
  POST_TAGS,
  sumValues,
} from '@rokuscope/shared';
import { z } from 'zod';
import {
  evidenceStrengthSchema,
  probsSchema,
  snapshotSchema,
  verdictSchema,
} from '../estimates/estimates.schemas.ts';
import {
  catalogIdSchema,
  createIdListSchema,
  createTextSchema,
  createVisibleTextSchema,
  languageSchema,
} from '../http/common.schemas.ts';
import { createPageSchema, pageQuerySchema } from '../http/pagination.ts';
import { mediaUrlSchema } from '../media/media.schemas.ts';

const MAX_QUERY_LENGTH = 60;
const PROBS_SUM_TOLERANCE = 0.01;

const postTagSchema = z.enum(POST_TAGS).meta({ id: 'PostTag' });

const contentStateSchema = z.enum(['visible', 'reported', 'hidden']).meta({ id: 'ContentState' });

const distributionSchema = probsSchema.refine(
  (probs) => Math.abs(sumValues(probs) - 1) <= PROBS_SUM_TOLERANCE,
  'must sum to 1',
);

const playReportSchema = snapshotSchema
  .pick({ games: true, big: true, reg: true })
  .extend({
    probs: distributionSchema,
    verdict: verdictSchema,
    basis: z.enum(PLAY_REPORT_BASES).describe('The setting distribution behind probs.'),
    evidenceStrength: evidenceStrengthSchema.optional(),
  })
  .refine(({ games, big, reg }) => big + reg <= games, 'big + reg must not exceed games')
  .refine(({ probs, games, verdict }) => verdict === 'undecided' || verdict === getVerdict(probs, games), {
    path: ['verdict'],
    error: 'must follow from probs and games',
  })
  .meta({ id: 'PlayReport' });

const lotteryNumberSchema = z.int().min(1).max(MAX_LOTTERY_NUMBER).nullable();

// drawnNumber can exceed entrantCount, because a hall may draw from more numbers than it has entrants.
const lotteryResultSchema = z
  .object({ drawnNumber: lotteryNumberSchema, entrantCount: lotteryNumberSchema })
  .refine(
    ({ drawnNumber, entrantCount }) => drawnNumber ?? entrantCount,
    'must have drawnNumber or entrantCount',
  )
  .meta({ id: 'LotteryResult' });

/** The fields that a post and a reply have in common. */
export const contentSchema = z.object({
  id: z.string(),
  authorId: z.string(),
  authorName: z.string(),
  text: z.string(),
  state: contentStateSchema,
  createdAt: z.string(),
});

export const postSchema = contentSchema
  .extend({
    photos: z.array(z.string()),
    hallId: z.string().nullable(),
    hallName: z.string().nullable(),
    modelId: z.string().nullable(),
    tag: postTagSchema,
    playReport: playReportSchema.nullable(),
    lottery: lotteryResultSchema.nullable(),
    likeCount: z.int(),
    replyCount: z.int(),
    isLiked: z.boolean(),
  })
  .meta({ id: 'Post' });

export const postPageSchema = createPageSchema(postSchema, 'PostPage');

export const webPageQuerySchema = z.object({ lang: languageSchema.default('ja') });

export const postRequestSchema = z
  .object({
    id: z.uuid(),
    text: createVisibleTextSchema(MAX_POST_LENGTH),
    photos: z.array(mediaUrlSchema).max(MAX_POST_PHOTOS).default([]),
    hallId: catalogIdSchema.nullable().default(null),
    modelId: catalogIdSchema.nullable().default(null),
    tag: postTagSchema,
    playReport: playReportSchema.nullable().default(null),
    lottery: lotteryResultSchema.nullable().default(null),
  })
  .refine(({ lottery, tag }) => !lottery || tag === 'lottery', {
    path: ['lottery'],
    error: 'requires the tag lottery',
  })
  .refine(({ playReport, modelId }) => !playReport || modelId, {
    path: ['modelId'],
    error: 'is required with playReport',
  })
  .meta({ id: 'PostRequest' });

export const postQuerySchema = pageQuerySchema.extend({
  hall: catalogIdSchema.optional(),
  halls: createIdListSchema(catalogIdSchema).optional(),
  model: catalogIdSchema.optional(),
  tag: z.enum(POST_TAGS).optional(),
  q: createTextSchema(0, MAX_QUERY_LENGTH).optional(),
});

export const postIdsQuerySchema = z.object({ postIds: createIdListSchema(z.uuid()) });

const postStateSchema = postSchema.pick({ id: true, state: true }).meta({ id: 'PostState' });

export const postStateListSchema = createPageSchema(postStateSchema, 'PostStateList');

export const postParamsSchema = z.object({ postId: z.uuid() });

export const likeStateSchema = postSchema.pick({ isLiked: true, likeCount: true }).meta({ id: 'LikeState' });

export type ContentState = z.infer<typeof contentStateSchema>;
export type FeedPost = z.infer<typeof postSchema>;
export type PostPage = z.infer<typeof postPageSchema>;
export type PostRequest = z.infer<typeof postRequestSchema>;
export type PostQuery = z.infer<typeof postQuerySchema>;
export type PostIdsQuery = z.infer<typeof postIdsQuerySchema>;
export type PostState = z.infer<typeof postStateSchema>;
export type PostStateList = z.infer<typeof postStateListSchema>;
export type PostParams = z.infer<typeof postParamsSchema>;
export type LikeState = z.infer<typeof likeStateSchema>;
export type WebPageQuery = z.infer<typeof webPageQuerySchema>;
