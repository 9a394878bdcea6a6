import { getErrorResponse } from './api-error';
import { blockUser, createReport, type ReportTarget } from './generated/client';

/** Blocks the author of a post or reply, and queues that content for the moderators. */
export async function blockContentAuthor(authorId: string, content: ReportTarget): Promise<void> {
  // The report is first, because a blocked author's content cannot be reported.
  // A refusal, such as already_reported or a limit, must not prevent the block.
  await createReport({ ...content, reason: 'authorBlocked' }).catch((error: unknown) => {
    if (!getErrorResponse(error)) throw error;
  });
  await blockUser(authorId);
}
