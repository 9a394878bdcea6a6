import type { Language, MachineModel } from '@rokuscope/shared';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { DATE_LOCALES } from '@/utils/format-date';
import { joinDetails } from '@/utils/join-details';

/** Returns the line below a model's name. A visitor needs the Japanese name to recognise the machine's sign. */
export function describeModel(model: MachineModel, language: Language): string {
  return joinDetails(language === 'ja' ? model.maker : model.name, model.releaseDate?.slice(0, 4));
}

/** `releaseDate` is YYYY-MM-DD. parseISO reads it as a local date, so the day is the same in every time zone. */
export function formatReleaseDate(releaseDate: string, language: Language): string {
  return format(parseISO(releaseDate), 'PP', { locale: DATE_LOCALES[language] });
}
