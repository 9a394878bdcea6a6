import { normalizeSearchText } from '@rokuscope/shared';

/** Also removes the word for "station" and folds the variants of Hepburn: Ōmiya, Oomiya and Omiya; Namba and Nanba. */
export function normalizeStationName(text: string): string {
  const name = text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFKC')
    .replace(/^estacion( de)? |[\s-](station|sta\.?|eki)$|(?<=.)[駅站역]$/gi, '');
  return normalizeSearchText(name)
    .replaceAll('ゖ', 'け')
    .replace(/o[ou]+/g, 'o')
    .replace(/u+/g, 'u')
    .replace(/m(?=[bmp])/g, 'n');
}
