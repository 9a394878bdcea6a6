import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui';
import { SuggestionSheet, type HallSheetProps } from './SuggestionSheet';

/** Suggests the opposite of the hall's current status. */
export function ClosureSheet({ hall, onClose }: HallSheetProps): ReactElement {
  const { t } = useTranslation();
  const messageKey = hall.isClosed ? 'reopening' : 'closure';
  return (
    <SuggestionSheet
      title={t(`hallSuggestions.${messageKey}`)}
      onSubmit={(sendChange) => sendChange({ kind: 'closure', hallId: hall.id, isClosed: !hall.isClosed })}
      onClose={onClose}
    >
      <Text color="textSecondary">{t(`hallSuggestions.${messageKey}Body`, { name: hall.name })}</Text>
    </SuggestionSheet>
  );
}
