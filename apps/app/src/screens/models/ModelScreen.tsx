import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HallsWithModel } from '@/components/halls/HallsWithModel';
import { MissingModel } from '@/components/models/MissingModel';
import { ModelScreenLayout } from '@/components/models/ModelScreenLayout';
import { ModelSummaryCard } from '@/components/models/ModelSummaryCard';
import { PachinkoDetails } from '@/components/models/PachinkoDetails';
import { SlotDetails } from '@/components/models/SlotDetails';
import { RecentPosts } from '@/components/posts/RecentPosts';
import { Card, ListRow } from '@/components/ui';
import { useModel } from '@/hooks/models/use-models';

export function ModelScreen({ route }: StaticScreenProps<{ modelId: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const model = useModel(route.params.modelId);
  if (!model) return <MissingModel />;

  return (
    <ModelScreenLayout model={model} title={t('models.detailTitle')}>
      <ModelSummaryCard model={model} />
      <Card tone="secondary" className="px-4 py-1">
        <ListRow
          icon="sparkles"
          title={t('models.explain')}
          description={t('models.explainDescription')}
          onPress={() => navigation.navigate('ModelExplainer', { modelId: model.id })}
        />
      </Card>
      {model.kind === 'slot' ? <SlotDetails model={model} /> : <PachinkoDetails model={model} />}
      <HallsWithModel modelId={model.id} />
      <RecentPosts modelId={model.id} />
    </ModelScreenLayout>
  );
}
