import type { SlotModel } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '@/components/ui';
import { findContradiction, type HintChange, type SessionHints } from '@/utils/estimates/session-hints';
import { HintGroupGrid } from './HintGroupGrid';
import { PlayerConfirmations } from './PlayerConfirmations';

type HintsPanelProps = {
  model: SlotModel;
  hints: SessionHints;
  isDisabled: boolean;
  onChange: (change: HintChange) => void;
};

export function HintsPanel({ hints, ...props }: HintsPanelProps): ReactElement {
  const { t } = useTranslation();
  const { hintGroups } = props.model;
  const contradiction = findContradiction(props.model, hints);
  return (
    <View className="gap-3">
      {hintGroups.length === 0 && (
        <Notice tone="neutral" title={t('hints.emptyTitle')} message={t('hints.emptyBody')} />
      )}
      {hintGroups.map((group) => (
        <HintGroupGrid key={group.id} group={group} hints={hints} contradiction={contradiction} {...props} />
      ))}
      <PlayerConfirmations confirmations={hints.confirmations} {...props} />
    </View>
  );
}
