import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { InstalledModel } from '@/api/generated/client';
import { Button, Text } from '@/components/ui';
import { compareInstalledModels, countModelChanges } from '@/utils/halls/compare-installed-models';
import { ComparisonTable } from './ComparisonTable';

const COLLAPSED_ROW_COUNT = 8;

type ModelsComparisonProps = { currentModels: InstalledModel[]; suggestedModels: InstalledModel[] };

export function ModelsComparison({ currentModels, suggestedModels }: ModelsComparisonProps): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const comparisons = compareInstalledModels(currentModels, suggestedModels);
  const shownComparisons = isExpanded ? comparisons : comparisons.slice(0, COLLAPSED_ROW_COUNT);

  const formatUnits = ({ units }: InstalledModel): string =>
    units === null ? t('hallSuggestions.installed') : t('halls.units', { units });

  return (
    <View className="gap-2">
      <Text variant="caption" color="textSecondary">
        {t('hallSuggestions.modelChanges', countModelChanges(comparisons))}
      </Text>
      <ComparisonTable
        rows={shownComparisons.map(({ modelName, current, suggested }) => ({
          label: modelName,
          current: current && formatUnits(current),
          suggested: suggested ? formatUnits(suggested) : t('hallSuggestions.removed'),
          isRemoval: !suggested,
        }))}
      />
      {shownComparisons.length < comparisons.length && (
        <Button
          variant="plain"
          size="small"
          label={t('halls.showAllModels', { modelCount: comparisons.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}
