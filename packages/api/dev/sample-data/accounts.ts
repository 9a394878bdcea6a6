import type { INestApplicationContext } from '@nestjs/common';

export async function loadSampleAccounts(_app: INestApplicationContext): Promise<void> {}
