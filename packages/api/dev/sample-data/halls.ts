import type { INestApplicationContext } from '@nestjs/common';

export async function loadSampleHalls(_app: INestApplicationContext): Promise<void> {}
