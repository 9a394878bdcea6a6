import type { INestApplicationContext } from '@nestjs/common';

export async function loadSampleMissions(_app: INestApplicationContext): Promise<void> {}
