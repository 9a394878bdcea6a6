import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BottomSheet, ListRow } from '@/components/ui';
import type { SheetTopic, SuggestionTopic } from '@/hooks/halls/suggestions/use-hall-suggestion';
import { ClosureSheet } from './ClosureSheet';
import { HoursSheet } from './HoursSheet';
import { MachineCountsSheet } from './MachineCountsSheet';
import { PositionSheet } from './PositionSheet';
import type { HallSheetProps } from './SuggestionSheet';

const SHEETS = {
  hours: HoursSheet,
  machineCounts: MachineCountsSheet,
  position: PositionSheet,
};

type SuggestionTopicSheetProps = HallSheetProps & {
  topic: SheetTopic;
  onSelect: (topic: SuggestionTopic) => void;
};

/** Renders the form for `topic`, or the list of topics when `topic` is 'menu'. */
export function SuggestionTopicSheet({
  hall,
  topic,
  onSelect,
  onClose,
}: SuggestionTopicSheetProps): ReactElement {
  const { t } = useTranslation();
  if (topic === 'closure' || topic === 'reopening')
    return <ClosureSheet hall={hall} isClosed={topic === 'closure'} onClose={onClose} />;
  if (topic !== 'menu') {
    const Sheet = SHEETS[topic];
    return <Sheet hall={hall} onClose={onClose} />;
  }
  return (
    <BottomSheet title={t('hallSuggestions.suggestEdit')} onClose={onClose}>
      <View>
        <ListRow icon="time" title={t('halls.hours')} onPress={() => onSelect('hours')} />
        <ListRow
          icon="grid"
          title={t('hallSuggestions.machineCounts')}
          onPress={() => onSelect('machineCounts')}
        />
        <ListRow icon="list" title={t('halls.installedModels')} onPress={() => onSelect('installedModels')} />
        <ListRow
          icon="locate"
          tone="info"
          title={t('hallSuggestions.insideHall')}
          description={t('hallSuggestions.positionHint')}
          onPress={() => onSelect('position')}
        />
        <ListRow
          icon="ban"
          tone="warning"
          title={t('hallSuggestions.closure')}
          onPress={() => onSelect('closure')}
        />
      </View>
    </BottomSheet>
  );
}
