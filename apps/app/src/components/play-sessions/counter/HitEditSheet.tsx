import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HintPickerSheet } from '@/components/estimates/hints/HintPickerSheet';
import { Chip, IconButton, SelectRow, SwitchRow } from '@/components/ui';
import { useLanguage } from '@/hooks/use-language';
import { NO_VALUE } from '@/utils/format-number';
import { getHitHintName, getHitLabel } from '@/utils/play-sessions/count-labels';
import type { EntryValues } from '@/utils/play-sessions/entries/entry-values';
import { createHit, MAX_CURRENT_GAMES, replaceHit } from '@/utils/play-sessions/entries/hit-log';
import { getHitTypes, hasDisplayedGames, isHitOfType } from '@/utils/play-sessions/entries/hit-types';
import type { HitEntry, PlayCounts } from '@/utils/play-sessions/entries/session-entry';
import { CountFormSheet, type CountField, type CountSheetProps } from './CountFormSheet';

type HitEditSheetProps = CountSheetProps & { entry: HitEntry; entryIndex: number };

export function HitEditSheet({ session, entry, entryIndex, ...props }: HitEditSheetProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [hit, setHit] = useState(entry);
  const [isPickingHint, setIsPickingHint] = useState(false);
  const model = props.machine.slotModel;
  const hitTypes = model ? getHitTypes(model) : [];
  const hasDisplay = model !== undefined && hasDisplayedGames(model);
  const max = MAX_CURRENT_GAMES;
  const gamesLabel = t(hasDisplay ? 'hits.realGames' : 'hits.hitGames');
  const fields: CountField[] = [
    { name: 'medals', label: t('hits.medals'), value: entry.medals, isWide: hasDisplay },
    { name: 'games', label: gamesLabel, value: entry.games, max, isOptional: hasDisplay },
    ...(hasDisplay
      ? [{ name: 'displayedGames', label: t('hits.displayedGames'), value: entry.displayedGames, max }]
      : []),
  ];

  function applyValues({ medals, games, displayedGames }: EntryValues): PlayCounts {
    return replaceHit(session, entryIndex, {
      ...hit,
      medals: medals ?? undefined,
      games: games ?? undefined,
      displayedGames: displayedGames ?? undefined,
    });
  }

  return (
    <>
      <CountFormSheet
        {...props}
        title={t('hits.editTitle')}
        fields={fields}
        applyValues={applyValues}
        removal={{ label: t('common.delete'), applyRemoval: () => replaceHit(session, entryIndex) }}
        hasOtherInput={hit !== entry}
      >
        <View>
          {model && model.hintGroups.length > 0 && (
            <View className="flex-row items-center">
              <View className="flex-1">
                <SelectRow
                  label={t('hits.hint')}
                  value={getHitHintName(model, hit, language) ?? NO_VALUE}
                  onPress={() => setIsPickingHint(true)}
                />
              </View>
              {hit.hint && (
                <IconButton
                  icon="close-circle"
                  label={t('hits.removeHint')}
                  onPress={() => setHit({ ...hit, hint: undefined })}
                />
              )}
            </View>
          )}
          <SwitchRow
            label={t('hits.restartsCount')}
            isOn={hit.restartsCount}
            onChange={(restartsCount) => setHit({ ...hit, restartsCount })}
          />
          {model && hitTypes.length > 1 && (
            <View className="flex-row flex-wrap gap-x-2">
              {hitTypes.map((type) => (
                <Chip
                  key={type.counter?.key ?? type.event}
                  label={getHitLabel(model, type, language)}
                  isSelected={isHitOfType(hit, type)}
                  onPress={() => setHit({ ...hit, ...createHit(session, model, type) })}
                />
              ))}
            </View>
          )}
        </View>
      </CountFormSheet>
      {model && isPickingHint && (
        <HintPickerSheet
          model={model}
          onSelect={(hint) => setHit({ ...hit, hint })}
          onClose={() => setIsPickingHint(false)}
        />
      )}
    </>
  );
}
