import { isAType, type SlotModel } from '@rokuscope/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListRow } from '@/components/ui';
import { ReachJudgementList } from './ReachJudgementList';
import { ReelPhotoSources, type ReelPhotoSourcesProps } from './ReelPhotoSources';

type ReelPhotoCardProps = ReelPhotoSourcesProps & { model: SlotModel };

/** Starts collapsed unless `model` is an A-type, because reach patterns mainly apply to A-types. */
export function ReelPhotoCard({ model, ...props }: ReelPhotoCardProps): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      {isExpanded || isAType(model) ? (
        <ReelPhotoSources {...props} />
      ) : (
        <Card className="px-4">
          <ListRow
            icon="scan"
            tone="neutral"
            title={t('photo.title')}
            description={t('photo.mainlyATypes')}
            onPress={() => setIsExpanded(true)}
          />
        </Card>
      )}
      <ReachJudgementList sessionId={props.sessionId} />
    </>
  );
}
