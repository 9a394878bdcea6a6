import type { SlotModel } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Tag, Text } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import { useLanguage } from '@/hooks/use-language';
import { joinDetails } from '@/utils/join-details';
import {
  formatHitGames,
  getHitEventLabel,
  getHitHintName,
  getHitLabel,
} from '@/utils/play-sessions/count-labels';
import type { HitEntry, HitEvent } from '@/utils/play-sessions/entries/session-entry';

const EVENT_TONES: Record<HitEvent, Tone> = {
  cz: 'secondary',
  bonus: 'warning',
  big: 'error',
  reg: 'info',
  at: 'primary',
};

type HitRowProps = {
  model: SlotModel;
  hit: HitEntry;
  hitNumber: number;
  isNewest: boolean;
  onPress: () => void;
};

export function HitRow({ model, hit, hitNumber, isNewest, onPress }: HitRowProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const isSubset = hit.keys.length > 1;
  const details = joinDetails(
    isSubset && getHitLabel(model, hit, language),
    getHitHintName(model, hit, language),
    hit.displayedGames !== undefined && t('catalog.displayedGames', { count: hit.displayedGames }),
    hit.games === undefined && t('hits.notInEstimate'),
  );
  return (
    <Pressable
      role="button"
      accessibilityHint={t('hits.editTitle')}
      onPress={() => onPress()}
      className="min-h-11 flex-row items-center gap-2 py-1 active:opacity-60"
    >
      <Text variant="numberTiny" color="textTertiary" className="min-w-4">
        {hitNumber}
      </Text>
      <Text variant="number" className="min-w-14 text-right">
        {formatHitGames(hit)}
      </Text>
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
        <Tag label={getHitEventLabel(hit, language)} tone={EVENT_TONES[hit.event]} />
        <Text variant="caption" color="textSecondary" className="max-w-full grow">
          {details}
        </Text>
        {hit.medals !== undefined && (
          <Text variant="labelTiny" color="textSecondary">
            {t('hits.medalCount', { count: hit.medals })}
          </Text>
        )}
        {hit.medals === undefined && isNewest && (
          <Text variant="labelTiny" color="onPrimaryContainer">
            {t('hits.addDetails')}
          </Text>
        )}
      </View>
    </Pressable>
  );
}
