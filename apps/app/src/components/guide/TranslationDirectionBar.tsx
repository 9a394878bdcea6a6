import { LANGUAGES, type Language } from '@rokuscope/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton, OptionSheet } from '@/components/ui';
import { NATIVE_LANGUAGE_NAMES } from '@/i18n/languages';

export type TranslationDirection = { source: Language; target: Language };

type Side = keyof TranslationDirection;

type TranslationDirectionBarProps = {
  direction: TranslationDirection;
  onChange: (direction: TranslationDirection) => void;
};

export function TranslationDirectionBar({ direction, onChange }: TranslationDirectionBarProps): ReactElement {
  const { t } = useTranslation();
  const [editedSide, setEditedSide] = useState<Side>();

  function swapLanguages(): void {
    onChange({ source: direction.target, target: direction.source });
  }

  function selectLanguage(side: Side, language: Language): void {
    const selection = { ...direction, [side]: language };
    if (selection.source === selection.target) swapLanguages();
    else onChange(selection);
  }

  function renderSide(side: Side): ReactElement {
    return (
      <Button
        variant="secondary"
        size="small"
        label={NATIVE_LANGUAGE_NAMES[direction[side]]}
        onPress={() => setEditedSide(side)}
        className="flex-1"
      />
    );
  }

  return (
    <View className="flex-row items-center gap-1">
      {renderSide('source')}
      <IconButton icon="swap-horizontal" label={t('guide.swapLanguages')} onPress={swapLanguages} />
      {renderSide('target')}
      {editedSide && (
        <OptionSheet
          title={t('common.language')}
          options={LANGUAGES.map((value) => ({ value, label: NATIVE_LANGUAGE_NAMES[value] }))}
          value={direction[editedSide]}
          onSelect={(language) => selectLanguage(editedSide, language)}
          onClose={() => setEditedSide(undefined)}
        />
      )}
    </View>
  );
}
