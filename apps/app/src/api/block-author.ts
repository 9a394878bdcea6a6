import { getErrorResponse } from './api-error';
import { blockUser, createReport, type ReportTarget } from './generated/client';

/** Blocks the author of a post or reply, and queues that content for the moderators. */
export async function blockContentAuthor(authorId: string, content: ReportTarget): Promise<void> {
  // The report is sent first, because the content of a blocked author cannot be reported.
  // An API error, such as already_reported or rate_limited, is ignored so that the block is still sent.
  await createReport({ ...content, reason: 'authorBlocked' }).catch((error: unknown) => {
    if (!getErrorResponse(error)) throw error;
  });
  await blockUser(authorId);
}
