import { normalizeModelName, resolveInstalledModels } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SuggestPrivateHallButton } from '@/components/halls/SuggestPrivateHallButton';
import { SendError } from '@/components/halls/suggestions/SendError';
import { Button, Card, IconBadge, Notice, Text } from '@/components/ui';
import { useRequireMember } from '@/hooks/account/use-account';
import { useSlotModelsSuggestion } from '@/hooks/halls/suggestions/use-hall-suggestion';
import { useModels } from '@/hooks/models/use-models';
import { countUnitsByModelName, type HallAnalysis } from '@/utils/hall-analysis/hall-analysis';
import { isPrivateHallId } from '@/utils/halls/hall-reference';

type AnalysisSuggestionCardProps = { analysis: HallAnalysis };

/** Suggests the models of an analysed table as the hall's installed models. */
export function AnalysisSuggestionCard({
  analysis: { hallId, hallName, date, table },
}: AnalysisSuggestionCardProps): ReactElement | null {
  const { t } = useTranslation();
  const models = useModels();
  const requireMember = useRequireMember();
  const namedEntries = countUnitsByModelName(table).filter(
    ({ modelName }) => normalizeModelName(modelName) !== '',
  );
  const slotEntries = resolveInstalledModels(
    namedEntries.map((entry) => ({ ...entry, modelId: null })),
    models,
  );
  const { mutate, isPending, isSuccess, error } = useSlotModelsSuggestion(hallId, date);

  if (isPrivateHallId(hallId)) return <SuggestPrivateHallButton hallName={hallName} />;
  if (slotEntries.length === 0) return null;
  if (isSuccess)
    return (
      <Notice
        tone="success"
        icon="checkmark-circle"
        title={t('hallSuggestions.sent')}
        message={t('hallSuggestions.sentBody')}
      />
    );
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconBadge icon="storefront" tone="info" size={36} />
        <Text variant="label" className="flex-1">
          {t('hallSuggestions.fromAnalysisTitle')}
        </Text>
      </View>
      <Text variant="bodySmall" color="textSecondary">
        {t('hallSuggestions.fromAnalysisBody', {
          models: t('models.modelCount', { count: slotEntries.length }),
          count: namedEntries.reduce((total, { units }) => total + units, 0),
        })}
      </Text>
      <SendError error={error} />
      <Button
        variant="secondary"
        size="small"
        icon="paper-plane-outline"
        label={t('hallSuggestions.fromAnalysis')}
        onPress={() => requireMember(() => mutate(slotEntries))}
        isLoading={isPending}
      />
    </Card>
  );
}
