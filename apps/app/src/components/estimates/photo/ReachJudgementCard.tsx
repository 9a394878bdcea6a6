import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ReportAiAnswerButton } from '@/components/ai/ReportAiAnswerButton';
import { Card, Text } from '@/components/ui';
import type { Estimate } from '@/stores/estimates/estimates';
import { ReelPhotoThumbnail } from './ReelPhotoThumbnail';

export const JUDGEMENT_TONES = { yes: 'success', no: 'info', unsure: 'warning' } as const;

type ReachJudgementCardProps = { estimate: Estimate };

export function ReachJudgementCard({ estimate }: ReachJudgementCardProps): ReactElement | null {
  const { t } = useTranslation();
  const { photoUrl, reachJudgement, reachReason } = estimate;
  if (!reachJudgement) return null;

  const tone = JUDGEMENT_TONES[reachJudgement];
  const title = t(`photo.${reachJudgement}`);
  return (
    <Card tone={tone} className="gap-1 px-4 pb-1 pt-4">
      <View className="flex-row gap-3">
        {photoUrl !== null && <ReelPhotoThumbnail fileName={photoUrl} />}
        <View className="flex-1 gap-0.5">
          <Text role="heading" variant="heading" color={tone}>
            {title}
          </Text>
          <Text variant="bodySmall" color="textSecondary">
            {reachReason}
          </Text>
        </View>
      </View>
      <View className="flex-row items-center gap-3">
        <Text variant="caption" color="textTertiary" className="flex-1">
          {t('photo.noEffect')}
        </Text>
        <ReportAiAnswerButton task="photo" text={`${title}\n${reachReason}`} />
      </View>
    </Card>
  );
}
