import { parseNumber, type SlotModel } from '@rokuscope/shared';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BottomSheet, Button, NumberKeypad, NumberTile, Text } from '@/components/ui';
import { useLanguage } from '@/hooks/use-language';
import { applyKeypadKey, type KeypadKey } from '@/utils/apply-keypad-key';
import { formatNumber, NO_VALUE } from '@/utils/format-number';
import { getHitLabel } from '@/utils/play-sessions/count-labels';
import { MAX_CURRENT_GAMES, recordHit } from '@/utils/play-sessions/entries/hit-log';
import { getHitTypes, hasDisplayedGames, type HitType } from '@/utils/play-sessions/entries/hit-types';
import { replayEntries } from '@/utils/play-sessions/entries/replay-entries';
import type { CountSheetProps } from './CountFormSheet';

const FIELD_NAMES = ['realGames', 'displayedGames'] as const;

type HitSheetProps = CountSheetProps & { model: SlotModel };

/** Pressing a hit type saves the hit. With no digits typed it uses the current count, as for an AT after its CZ. */
export function HitSheet({ session, model, onSubmit, onClose }: HitSheetProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [texts, setTexts] = useState({ realGames: '', displayedGames: '' });
  const [fieldName, setFieldName] = useState<(typeof FIELD_NAMES)[number]>('realGames');
  const [error, setError] = useState<string>();
  const hasInput = texts.realGames !== '' || texts.displayedGames !== '';
  const games = hasInput ? (parseNumber(texts.realGames) ?? undefined) : replayEntries(session).currentGames;
  const gamesText = games === undefined ? NO_VALUE : formatNumber(games);
  const [firstType, ...otherTypes] = getHitTypes(model);

  function applyKey(key: KeypadKey): void {
    setTexts((current) => ({ ...current, [fieldName]: applyKeypadKey(current[fieldName], key) }));
    setError(undefined);
  }

  function saveHit(type: HitType): void {
    const displayedGames = parseNumber(texts.displayedGames) ?? undefined;
    if (games === undefined && displayedGames === undefined) return setError(t('common.numberRequired'));
    if (Math.max(games ?? 0, displayedGames ?? 0) > MAX_CURRENT_GAMES)
      return setError(t('common.numberOutOfRange', { min: 0, max: formatNumber(MAX_CURRENT_GAMES) }));
    void impactAsync(ImpactFeedbackStyle.Heavy);
    onSubmit(recordHit(session, model, type, { games, displayedGames }));
  }

  const footer = (
    <>
      <NumberKeypad onPressKey={applyKey} />
      <View className="flex-row flex-wrap gap-2">
        {[...otherTypes.reverse(), firstType].map((type) => (
          <Button
            key={type.counter?.key ?? type.event}
            variant={type === firstType ? 'primary' : 'secondary'}
            label={getHitLabel(model, type, language)}
            onPress={() => saveHit(type)}
            className={type === firstType ? 'max-w-full grow-[3]' : 'max-w-full grow'}
          />
        ))}
      </View>
    </>
  );
  return (
    <BottomSheet title={t('hits.question')} hasUnsavedInput={hasInput} onClose={onClose} footer={footer}>
      {hasDisplayedGames(model) ? (
        <>
          <View className="flex-row gap-2">
            {FIELD_NAMES.map((name) => (
              <NumberTile
                key={name}
                label={t(`hits.${name}`)}
                text={texts[name]}
                placeholder={name === 'realGames' ? gamesText : NO_VALUE}
                isSelected={name === fieldName}
                onPress={() => setFieldName(name)}
                className="flex-1"
              />
            ))}
          </View>
          <Text variant="caption" color="textTertiary">
            {t('hits.displayedGamesHint')}
          </Text>
        </>
      ) : (
        <View className="flex-row items-baseline justify-center gap-1">
          <Text
            variant="numberDisplay"
            color={hasInput ? 'textPrimary' : 'textTertiary'}
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1}
            className="shrink"
          >
            {gamesText}
          </Text>
          <Text variant="numberMedium" color="textSecondary">
            G
          </Text>
        </View>
      )}
      {error !== undefined && (
        <Text role="alert" variant="caption" color="error" className="text-center">
          {error}
        </Text>
      )}
    </BottomSheet>
  );
}
