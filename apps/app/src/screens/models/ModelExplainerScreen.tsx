import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ExplanationCard } from '@/components/models/ExplanationCard';
import { MachineBasics } from '@/components/models/MachineBasics';
import { MissingModel } from '@/components/models/MissingModel';
import { ModelScreenLayout } from '@/components/models/ModelScreenLayout';
import { PlayTipsCard } from '@/components/models/PlayTipsCard';
import { useModel } from '@/hooks/models/use-models';

export function ModelExplainerScreen({ route }: StaticScreenProps<{ modelId: string }>): ReactElement {
  const { t } = useTranslation();
  const model = useModel(route.params.modelId);
  if (!model) return <MissingModel />;

  return (
    <ModelScreenLayout model={model} title={t('models.explainerTitle')}>
      <ExplanationCard modelId={model.id} />
      {model.kind === 'slot' && model.playTips && <PlayTipsCard playTips={model.playTips} />}
      <MachineBasics model={model} />
    </ModelScreenLayout>
  );
}
