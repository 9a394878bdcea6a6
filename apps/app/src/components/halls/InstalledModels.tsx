import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, ErrorState, SectionTitle, Skeleton, Text } from '@/components/ui';
import { useConfirmationLabel } from '@/hooks/halls/use-confirmation-label';
import type { HallState } from '@/hooks/halls/use-hall';
import { InstalledModelRow } from './InstalledModelRow';

const COLLAPSED_MODEL_COUNT = 5;

type InstalledModelsProps = { hallState: HallState; onSuggest: () => void };

export function InstalledModels({ hallState, onSuggest }: InstalledModelsProps): ReactElement {
  const { t } = useTranslation();
  const { detail, hasFailed, error, refetch } = hallState;
  const getConfirmationLabel = useConfirmationLabel();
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
        <View className="border-t border-border pt-1">
          <Button
            variant="plain"
            size="small"
            icon={models.length === 0 ? 'add' : 'create-outline'}
            label={t(models.length === 0 ? 'hallSuggestions.addModels' : 'hallSuggestions.editModels')}
            onPress={onSuggest}
          />
        </View>
      </Card>
    );
  }

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <SectionTitle title={t('halls.installedModels')} />
        <Text variant="caption" color="textTertiary">
          {getConfirmationLabel(detail?.confirmationDates.installedModels)}
        </Text>
      </View>
      {renderModels()}
    </View>
  );
}
