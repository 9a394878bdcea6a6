import { getSettingHints, type SlotModel } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, SectionTitle, Text } from '@/components/ui';
import { useLanguage } from '@/hooks/use-language';
import { getHintLabelParts } from '@/i18n/catalog-labels';
import { formatSettings } from '@/utils/estimates/describe-reasons';
import { SettingBadge } from './SettingBadge';

type SettingHintsCardProps = { model: SlotModel };

export function SettingHintsCard({ model }: SettingHintsCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const hints = getSettingHints(model).map((hint) => ({ ...hint, ...getHintLabelParts(hint, language) }));
  const sources = [...new Set(hints.map(({ source }) => source))];

  function renderHint({ id, detail, allowedSettings }: (typeof hints)[number]): ReactElement {
    return (
      <View
        key={id}
        accessible
        aria-label={`${detail}, ${t('counter.hintSettings', { settings: formatSettings(model, allowedSettings) })}`}
        className="flex-row items-center gap-0.5"
      >
        <Text variant="bodySmall" className="flex-1 pr-2">
          {detail}
        </Text>
        {model.settings.map((setting) => (
          <SettingBadge
            key={setting}
            model={model}
            setting={setting}
            isExcluded={!allowedSettings.includes(setting)}
          />
        ))}
      </View>
    );
  }

  return (
    <Card>
      <View className="gap-0.5">
        <Text role="heading" variant="label">
          {t('models.hints')}
        </Text>
        <Text variant="caption" color="textTertiary">
          {t(hints.length > 0 ? 'models.hintsNote' : 'counter.noHintsTitle')}
        </Text>
      </View>
      {sources.map((source) => (
        <View key={source} className="gap-2 border-t border-border pt-3">
          <SectionTitle title={source} />
          {hints.filter((hint) => hint.source === source).map(renderHint)}
        </View>
      ))}
    </Card>
  );
}
