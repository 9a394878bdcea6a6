import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { InstalledModel } from '@/api/generated/client';
import { Icon, Text } from '@/components/ui';
import { useModel } from '@/hooks/models/use-models';
import { useLanguage } from '@/hooks/use-language';
import { getModelName } from '@/i18n/catalog-labels';

type InstalledModelRowProps = { installedModel: InstalledModel; onPress?: () => void };

/** Without `onPress`, a catalogued model's row opens its page, and an uncatalogued model's row is not pressable. */
export function InstalledModelRow({
  installedModel: { modelId, modelName, units },
  onPress,
}: InstalledModelRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const model = useModel(modelId);
  const handlePress = onPress ?? (model && (() => navigation.navigate('Model', { modelId: model.id })));
  const content = (
    <>
      <Text variant="labelSmall" color={model ? 'textPrimary' : 'textSecondary'} className="flex-1">
        {model ? getModelName(model, language) : modelName}
      </Text>
      {units !== null && (
        <Text variant="numberSmall" color="textSecondary">
          {t('halls.units', { units })}
        </Text>
      )}
    </>
  );

  if (!handlePress) return <View className="min-h-11 flex-row items-center gap-2 py-1 pr-6">{content}</View>;
  return (
    <Pressable
      role="button"
      onPress={handlePress}
      className="min-h-11 flex-row items-center gap-2 py-1 active:opacity-60"
    >
      {content}
      <Icon name="chevron-forward" size={16} color="textTertiary" />
    </Pressable>
  );
}
