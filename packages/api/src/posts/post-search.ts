import { searchModels, type MachineModel } from '@rokuscope/shared';
import { createSubstringPattern, getNgrams } from '../database/text-search.ts';

export type PostSearch = {
  /** One LIKE pattern per term. */
  patterns: string[];
  /** By model id, the search terms that match the model's names, joined into one string with a space before each. */
  termsByModelId: Record<string, string>;
  /** A tsquery over create_post_lexemes that requires, for each term, its n-grams or a model that it matches. */
  indexQuery: string;
};

function quoteLexeme(lexeme: string): string {
  return `'${lexeme.replace(/['\\]/g, '$&$&')}'`;
}

/** `terms` are normalised, so they contain no whitespace. */
export function createPostSearch(terms: string[], models: MachineModel[]): PostSearch {
  const termsByModelId: Record<string, string> = {};
  const termQueries: string[] = [];
  for (const term of terms) {
    const alternatives = [getNgrams(term).map(quoteLexeme).join(' & ')];
    for (const { id } of searchModels(models, term)) {
      termsByModelId[id] = `${termsByModelId[id] ?? ''} ${term}`;
      alternatives.push(quoteLexeme(`model:${id}`));
    }
    termQueries.push(`(${alternatives.join(' | ')})`);
  }
  return { patterns: terms.map(createSubstringPattern), termsByModelId, indexQuery: termQueries.join(' & ') };
}
