import { Injectable } from '@nestjs/common';
import type { Language } from '@rokuscope/shared';
import { Database } from '../../database/database.ts';
import type { Explanation } from './explanations.schemas.ts';

export type ExplanationKey = { modelId: string; language: Language; promptHash: Buffer };

@Injectable()
export class ExplanationsRepository {
  constructor(private readonly database: Database) {}

  async findExplanation({ modelId, language, promptHash }: ExplanationKey): Promise<Explanation | undefined> {
    const { rows } = await this.database.query<{ explanation: Explanation }>(
      'SELECT explanation FROM model_explanations WHERE model_id = $1 AND language = $2 AND prompt_hash = $3',
      [modelId, language, promptHash],
    );
    return rows.at(0)?.explanation;
  }

  async upsertExplanation(
    { modelId, language, promptHash }: ExplanationKey,
    explanation: Explanation,
  ): Promise<void> {
    await this.database.query(
      `INSERT INTO model_explanations (model_id, language, prompt_hash, explanation)
       VALUES ($1, $2, $3, $4)
           ON CONFLICT (model_id, language) DO UPDATE
          SET prompt_hash = excluded.prompt_hash, explanation = excluded.explanation`,
      [modelId, language, promptHash, explanation],
    );
  }
}
