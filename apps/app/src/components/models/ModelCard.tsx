import type { MachineModel } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, Text } from '@/components/ui';
import { useLanguage } from '@/hooks/use-language';
import { getModelName } from '@/i18n/catalog-labels';
import { describeModel } from '@/utils/models/describe-model';
import { ModelHeadlineStats } from './ModelHeadlineStats';
import { ModelTypeTag } from './ModelTypeTag';

type ModelCardProps = { model: MachineModel; onPress: () => void };

export function ModelCard({ model, onPress }: ModelCardProps): ReactElement {
  const language = useLanguage();
  return (
    <Card onPress={onPress} className="mx-4 mb-2 gap-2 px-4 py-3">
      <View className="gap-0.5">
        <View className="flex-row items-start gap-2">
          <Text variant="label" className="flex-1">
            {getModelName(model, language)}
          </Text>
          <ModelTypeTag model={model} />
        </View>
        <Text variant="caption" color="textTertiary">
          {describeModel(model, language)}
        </Text>
      </View>
      <ModelHeadlineStats model={model} />
    </Card>
  );
}
