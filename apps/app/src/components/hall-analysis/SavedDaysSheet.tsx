import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BottomSheet, ListRow, Text } from '@/components/ui';
import { useLanguage } from '@/hooks/use-language';
import { formatDateWithWeekday } from '@/utils/hall-analysis/format-statistics';
import type { OverlapResolution } from '@/utils/hall-analysis/saved-days';
import { joinDetails } from '@/utils/join-details';

const MAX_LISTED_DATES = 4;

const OPTIONS = [
  { resolution: 'merge', icon: 'git-merge', tone: 'success' },
  { resolution: 'replace', icon: 'swap-horizontal', tone: 'warning' },
  { resolution: 'skip', icon: 'play-skip-forward', tone: 'neutral' },
] as const;

type SavedDaysSheetProps = {
  dates: string[];
  canReplace?: boolean;
  onSelect: (resolution: OverlapResolution) => void;
  onClose: () => void;
};

/** Asks what to do with `dates`, which are already saved. */
export function SavedDaysSheet({
  dates,
  canReplace = true,
  onSelect,
  onClose,
}: SavedDaysSheetProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const dateLabels = dates.slice(0, MAX_LISTED_DATES).map((date) => formatDateWithWeekday(date, language));
  return (
    <BottomSheet title={t('hallInput.alreadySavedTitle', { count: dates.length })} onClose={onClose}>
      <Text variant="bodySmall" color="textSecondary">
        {joinDetails(...dateLabels, dates.length > MAX_LISTED_DATES && '…')}
      </Text>
      <View>
        {OPTIONS.filter(({ resolution }) => canReplace || resolution !== 'replace').map(
          ({ resolution, icon, tone }) => (
            <ListRow
              key={resolution}
              icon={icon}
              tone={tone}
              title={t(`hallInput.${resolution}`)}
              description={t(`hallInput.${resolution}Hint`)}
              onPress={() => onSelect(resolution)}
            />
          ),
        )}
      </View>
    </BottomSheet>
  );
}
