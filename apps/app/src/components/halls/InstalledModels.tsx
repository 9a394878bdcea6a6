import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, ErrorState, SectionTitle, Skeleton, Text } from '@/components/ui';
import { useHall } from '@/hooks/use-hall';
import { InstalledModelRow } from './InstalledModelRow';

const COLLAPSED_MODEL_COUNT = 5;

type InstalledModelsProps = { hallId: string };

export function InstalledModels({ hallId }: InstalledModelsProps): ReactElement {
  const { t } = useTranslation();
  const { detail, hasFailed, error, refetch } = useHall(hallId);
  const [isExpanded, setIsExpanded] = useState(false);

  function renderModels(): ReactElement {
    if (!detail)
      return hasFailed ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton className="h-24" />;
    const models = detail.installedModels;
    const shownModels = isExpanded ? models : models.slice(0, COLLAPSED_MODEL_COUNT);
    return (
      <Card className="px-4 py-1.5">
        {models.length === 0 && (
          <Text variant="bodySmall" color="textTertiary" className="py-3.5 text-center">
            {t('halls.noInstalledModels')}
          </Text>
        )}
        {shownModels.map((model) => (
          <InstalledModelRow key={model.modelName} installedModel={model} />
        ))}
        {shownModels.length < models.length && (
          <Button
            variant="plain"
            size="small"
            label={t('halls.showAllModels', { modelCount: models.length })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Card>
    );
  }

  return (
    <View className="gap-2">
      <SectionTitle title={t('halls.installedModels')} />
      {renderModels()}
    </View>
  );
}
