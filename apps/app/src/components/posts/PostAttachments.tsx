import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Post } from '@/api/generated/client';
import { useModel } from '@/hooks/models/use-models';
import { useLanguage } from '@/hooks/use-language';
import { getShortModelName } from '@/i18n/catalog-labels';
import { InlineAction } from './InlineAction';
import { LotteryCard } from './LotteryCard';
import { PhotoGrid } from './PhotoGrid';
import { PlayReportCard } from './PlayReportCard';

type PostAttachmentsProps = { post: Post };

export function PostAttachments({ post }: PostAttachmentsProps): ReactElement {
  const { hallId, hallName, modelId, playReport, lottery } = post;
  const navigation = useNavigation();
  const language = useLanguage();
  // The model link is omitted when there is a play report, because PlayReportCard shows the name.
  const model = useModel(playReport ? null : modelId);
  return (
    <>
      {lottery && <LotteryCard lottery={lottery} />}
      <PhotoGrid content={post} />
      {playReport && <PlayReportCard modelId={modelId} report={playReport} />}
      {(hallId !== null || model) && (
        <View className="-my-2.5 flex-row flex-wrap gap-x-3">
          {hallId !== null && (
            <InlineAction
              icon="location"
              color="onSecondaryContainer"
              text={hallName ?? ''}
              onPress={() => navigation.navigate('Hall', { hallId })}
            />
          )}
          {model && (
            <InlineAction
              icon="pricetag"
              color="onSecondaryContainer"
              text={getShortModelName(model, language)}
              onPress={() => navigation.navigate('Model', { modelId: model.id })}
            />
          )}
        </View>
      )}
    </>
  );
}
