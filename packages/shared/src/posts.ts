export const POST_TAGS = ['lottery', 'setting', 'newMachine', 'status', 'other'] as const;
export const REPORT_REASONS = ['spam', 'harassment', 'privacy', 'misinformation', 'inappropriate', 'other'] as const;

export const MAX_POST_LENGTH = 1000;
export const MAX_REPLY_LENGTH = 500;
export const MAX_POST_PHOTOS = 4;
export const DAILY_POST_LIMIT = 20;
