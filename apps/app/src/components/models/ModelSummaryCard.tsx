import type { MachineModel } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Stat, Text } from '@/components/ui';
import { useLanguage } from '@/hooks/use-language';
import { getMakerName, getModelName } from '@/i18n/catalog-labels';
import { formatReleaseDate } from '@/utils/models/describe-model';
import { ModelTypeTag } from './ModelTypeTag';

type ModelSummaryCardProps = { model: MachineModel };

export function ModelSummaryCard({ model }: ModelSummaryCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { maker, releaseDate } = model;
  return (
    <Card tone="primary">
      <View className="items-start gap-1">
        <ModelTypeTag model={model} />
        <Text variant="headline" className="mt-1">
          {getModelName(model, language)}
        </Text>
        <Text variant="bodySmall" color="textSecondary">
          {language === 'ja' ? model.nameEn : model.name}
        </Text>
      </View>
      <View className="flex-row gap-3">
        <Stat
          label={t('models.maker')}
          value={maker === null ? t('models.notListed') : getMakerName(maker, language)}
          variant="label"
          className="flex-1"
        />
        <Stat
          label={t('models.releaseDate')}
          value={releaseDate === null ? t('models.notListed') : formatReleaseDate(releaseDate, language)}
          variant="label"
          className="flex-1"
        />
      </View>
    </Card>
  );
}
