import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui';
import { useAccuratePosition } from '@/hooks/halls/use-accurate-position';
import { PositionFailureNotice } from './PositionFailureNotice';
import { SuggestionSheet, type HallSheetProps } from './SuggestionSheet';

export function PositionSheet({ hall, onClose }: HallSheetProps): ReactElement {
  const { t } = useTranslation();
  const { requestPosition, isLocating, failure } = useAccuratePosition();
  return (
    <SuggestionSheet
      title={t('hallSuggestions.position')}
      submitLabel={t('hallSuggestions.sendPosition')}
      isPreparing={isLocating}
      onSubmit={(sendChange) =>
        requestPosition((position) => sendChange({ kind: 'position', hallId: hall.id, ...position }))
      }
      onClose={onClose}
    >
      <Text color="textSecondary">{t('hallSuggestions.positionBody', { name: hall.name })}</Text>
      {failure && <PositionFailureNotice failure={failure} />}
    </SuggestionSheet>
  );
}
