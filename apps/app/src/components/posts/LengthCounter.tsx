import { countCharacters } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui';

type LengthCounterProps = { text: string; maxLength: number };

/** Counts code points, as the server does. TextInput's maxLength would count UTF-16 units and truncate pasted text. */
export function LengthCounter({ text, maxLength }: LengthCounterProps): ReactElement {
  const { t } = useTranslation();
  const length = countCharacters(text.trim());
  if (length > maxLength) {
    return (
      <Text role="alert" variant="caption" color="error" className="text-right">
        {t('common.textTooLong', { max: maxLength, length })}
      </Text>
    );
  }
  return (
    <Text variant="numberTiny" color="textTertiary" className="text-right">{`${length} / ${maxLength}`}</Text>
  );
}
