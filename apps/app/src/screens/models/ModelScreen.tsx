import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingModel } from '@/components/models/MissingModel';
import { ModelSummaryCard } from '@/components/models/ModelSummaryCard';
import { PachinkoFigures } from '@/components/models/PachinkoFigures';
import { SlotFigures } from '@/components/models/SlotFigures';
import { Button, Screen, ScreenFooter, ScreenHeader, ScreenScrollView } from '@/components/ui';
import { useLanguage } from '@/hooks/use-language';
import { useModel } from '@/hooks/use-models';
import { getModelName } from '@/i18n/catalog-labels';

export function ModelScreen({ route }: StaticScreenProps<{ modelId: string }>): ReactElement {
  const { modelId } = route.params;
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const model = useModel(modelId);
  if (!model) return <MissingModel />;

  return (
    <Screen>
      <ScreenHeader title={t('models.detailTitle')} subtitle={getModelName(model, language)} />
      <ScreenScrollView>
        <ModelSummaryCard model={model} />
        {model.kind === 'slot' ? <SlotFigures model={model} /> : <PachinkoFigures model={model} />}
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          icon="play"
          label={t('models.startSession')}
          onPress={() => navigation.navigate('PlaySessionSetup', { modelId })}
          className="flex-1"
        />
      </ScreenFooter>
    </Screen>
  );
}
