import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingRecord } from '@/components/app/MissingRecord';
import { ReelCamera } from '@/components/estimates/photo/ReelCamera';
import { ReelPhotoReview } from '@/components/estimates/photo/ReelPhotoReview';
import { Screen, ScreenHeader } from '@/components/ui';
import { useModel } from '@/hooks/models/use-models';
import { useLanguage } from '@/hooks/use-language';
import { useRecord } from '@/hooks/use-records';
import { getShortModelName } from '@/i18n/catalog-labels';
import { playSessionCollection } from '@/stores/play-sessions/play-sessions';

/** Without `pickedUri`, the screen starts with the camera. */
type ReelPhotoScreenProps = StaticScreenProps<{ sessionId: string; pickedUri?: string }>;

export function ReelPhotoScreen({ route }: ReelPhotoScreenProps): ReactElement {
  const { sessionId, pickedUri } = route.params;
  const { t } = useTranslation();
  const language = useLanguage();
  const session = useRecord(playSessionCollection, sessionId);
  const model = useModel(session?.modelId);
  const [uri, setUri] = useState(pickedUri);
  if (!session || model?.kind !== 'slot') return <MissingRecord />;

  return (
    <Screen>
      <ScreenHeader title={t('photo.title')} subtitle={getShortModelName(model, language)} />
      {uri ? (
        <ReelPhotoReview
          session={session}
          model={model}
          uri={uri}
          onRetake={pickedUri ? undefined : () => setUri(undefined)}
        />
      ) : (
        <ReelCamera onCapture={setUri} />
      )}
    </Screen>
  );
}
