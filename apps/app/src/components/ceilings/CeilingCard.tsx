import { findNearestCeiling, type Ceiling, type SlotModel } from '@rokuscope/shared';
import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Card, Icon, ProgressBar, SwitchRow, Text } from '@/components/ui';
import { COLORS } from '@/constants/theme';
import type { ChangeSession } from '@/hooks/play-sessions/use-undoable-changes';
import { useLanguage } from '@/hooks/use-language';
import { formatCeilingCount } from '@/i18n/catalog-labels';
import { formatGames, NO_VALUE } from '@/utils/format-number';
import { formatCeilingRule } from '@/utils/play-sessions/count-labels';
import { replayEntries } from '@/utils/play-sessions/entries/replay-entries';
import type { PlaySession } from '@/utils/play-sessions/play-session';
import {
  dependsOnSettingChange,
  getSessionCeilings,
  incrementProgress,
} from '@/utils/play-sessions/session-ceilings';
import { CeilingRow } from './CeilingRow';

type CeilingCardProps = {
  session: PlaySession;
  model: SlotModel;
  onChange: ChangeSession;
  /** `ceilingId` selects that ceiling's count instead of the games. */
  onEditCurrent: (ceilingId?: string) => void;
};

/** Shows the current game count and each ceiling. The nearest ceiling in games has the progress bar. */
export function CeilingCard({ session, model, onChange, onEditCurrent }: CeilingCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { currentGames } = replayEntries(session);
  const currentText = currentGames === undefined ? NO_VALUE : formatGames(currentGames);
  const statuses = getSessionCeilings(session, model);
  const distances = statuses.flatMap(({ distance }) => distance ?? []);
  const nearest = findNearestCeiling(
    distances.filter(({ ceiling }) => ['games', 'displayedGames'].includes(ceiling.countUnit)),
  );
  const otherStatuses = statuses.filter(({ ceiling }) => ceiling !== nearest?.ceiling);

  function incrementCeiling(ceiling: Ceiling): void {
    void selectionAsync();
    onChange((current) => incrementProgress(current, model, ceiling));
  }

  return (
    <Card className="gap-0.5 px-4 py-1.5">
      <Pressable
        role="button"
        accessibilityHint={t('ceilings.enterCurrent')}
        onPress={() => onEditCurrent()}
        className="min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-3 active:opacity-60"
      >
        <View className="flex-row items-center gap-1.5">
          <Text variant="caption" color="textTertiary">
            {t('ceilings.current')}
          </Text>
          <Text variant="numberLarge">{currentText}</Text>
          <Icon name="keypad" size={15} color="textTertiary" />
        </View>
        {nearest && (
          <View className="max-w-full grow items-end">
            <View className="max-w-full flex-row flex-wrap items-center gap-x-1.5">
              <Text variant="caption" color="textTertiary">
                {t('ceilings.distance')}
              </Text>
              <Text variant="heading" color="onPrimaryContainer">
                {formatCeilingCount(nearest.ceiling, nearest.remaining, language)}
              </Text>
            </View>
            <Text variant="caption" color="textSecondary">
              {formatCeilingRule(nearest.ceiling, nearest.limit, language)}
            </Text>
          </View>
        )}
        {currentGames === undefined && (
          <Text variant="caption" color="warning">
            {t('ceilings.enterCurrent')}
          </Text>
        )}
      </Pressable>
      {nearest && (
        <View className="pb-1">
          <ProgressBar progress={1 - nearest.remaining / nearest.limit} color={COLORS.primary} height={8} />
        </View>
      )}
      {otherStatuses.map((status) => (
        <CeilingRow
          key={status.ceiling.id}
          status={status}
          isDisabled={session.status === 'ended'}
          onEdit={() => onEditCurrent(status.ceiling.id)}
          onIncrement={() => incrementCeiling(status.ceiling)}
        />
      ))}
      {dependsOnSettingChange(session, model) && (
        <SwitchRow
          label={t('ceilings.settingChanged')}
          isOn={session.isSettingChanged ?? false}
          onChange={(isSettingChanged) => onChange(() => ({ isSettingChanged }))}
        />
      )}
    </Card>
  );
}
