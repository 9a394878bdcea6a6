import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { InstalledModel } from '@/api/generated/client';
import { Icon, Text } from '@/components/ui';
import { useLanguage } from '@/hooks/use-language';
import { useModel } from '@/hooks/use-models';
import { getModelName } from '@/i18n/catalog-labels';

type InstalledModelRowProps = { installedModel: InstalledModel };

/** Only a catalogued model has a page to open. */
export function InstalledModelRow({
  installedModel: { modelId, modelName, units },
}: InstalledModelRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const model = useModel(modelId);
  const content = (
    <>
      <Text variant="labelSmall" color={model ? 'textPrimary' : 'textSecondary'} className="flex-1">
        {model ? getModelName(model, language) : modelName}
      </Text>
      {units !== null && (
        <Text variant="figureSmall" color="textSecondary">
          {t('halls.units', { units })}
        </Text>
      )}
    </>
  );

  if (!model) return <View className="min-h-11 flex-row items-center gap-2 py-1 pr-6">{content}</View>;
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Model', { modelId: model.id })}
      className="min-h-11 flex-row items-center gap-2 py-1 active:opacity-60"
    >
      {content}
      <Icon name="chevron-forward" size={16} color="textTertiary" />
    </Pressable>
  );
}
