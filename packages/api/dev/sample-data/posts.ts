import type { INestApplicationContext } from '@nestjs/common';

export async function loadSamplePosts(_app: INestApplicationContext): Promise<void> {}
