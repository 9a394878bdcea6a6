import { searchModels, splitSearchTerms, type MachineModel } from '@rokuscope/shared';

export type SearchTerm = {
  text: string;
  modelIds: string[];
  /** A tsquery over create_post_lexemes for a mention of `text` or one of `modelIds`. */
  indexQuery: string;
};

function quoteLexeme(lexeme: string): string {
  return `'${lexeme.replace(/['\\]/g, '$&$&')}'`;
}

function createGrams(text: string): string[] {
  const characters = Array.from(text);
  if (characters.length === 1) return characters;
  return characters.slice(1).map((character, index) => characters[index] + character);
}

export function createSearchTerms(query: string, models: MachineModel[]): SearchTerm[] {
  return [...new Set(splitSearchTerms(query))].map((text) => {
    const modelIds = searchModels(models, text).map(({ id }) => id);
    const mentionQuery = createGrams(text).map(quoteLexeme).join(' & ');
    const modelQueries = modelIds.map((modelId) => quoteLexeme(`model:${modelId}`));
    return { text, modelIds, indexQuery: [mentionQuery, ...modelQueries].join(' | ') };
  });
}
