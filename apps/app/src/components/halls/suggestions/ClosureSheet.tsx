import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui';
import { SuggestionSheet, type HallSheetProps } from './SuggestionSheet';

type ClosureSheetProps = HallSheetProps & {
  /** The status to suggest. */
  isClosed: boolean;
};

export function ClosureSheet({ hall, isClosed, onClose }: ClosureSheetProps): ReactElement {
  const { t } = useTranslation();
  const messageKey = isClosed ? 'closure' : 'reopening';
  return (
    <SuggestionSheet
      title={t(`hallSuggestions.${messageKey}`)}
      onSubmit={(sendChange) => sendChange({ kind: 'closure', hallId: hall.id, isClosed })}
      onClose={onClose}
    >
      <Text color="textSecondary">{t(`hallSuggestions.${messageKey}Body`, { name: hall.name })}</Text>
    </SuggestionSheet>
  );
}
