import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, IconBadge, Notice, PermissionSheet, Text } from '@/components/ui';
import { useReelPhotoSources } from '@/hooks/estimates/use-photo-judgement';

export type ReelPhotoSourcesProps = { sessionId: string; hasValidCounts: boolean; onEditCounts: () => void };

export function ReelPhotoSources({
  sessionId,
  hasValidCounts,
  onEditCounts,
}: ReelPhotoSourcesProps): ReactElement {
  const { t } = useTranslation();
  const { openSource, deniedSource, dismissDenial } = useReelPhotoSources(sessionId);
  return (
    <Card tone="secondary">
      <View className="flex-row gap-3">
        <IconBadge icon="scan" tone="secondary" size={40} />
        <View className="flex-1">
          <Text role="heading" variant="label">
            {t('photo.title')}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t('photo.intro')}
          </Text>
        </View>
      </View>
      {hasValidCounts ? (
        <View className="flex-row gap-2">
          <Button
            variant="secondary"
            size="small"
            icon="camera"
            label={t('photo.camera')}
            onPress={() => openSource('camera')}
            className="flex-1"
          />
          <Button
            variant="secondary"
            size="small"
            icon="images"
            label={t('photo.library')}
            onPress={() => openSource('library')}
            className="flex-1"
          />
        </View>
      ) : (
        <Notice tone="warning" message={t('photo.countsRequired')}>
          <Button variant="secondary" size="small" label={t('counter.enterCounts')} onPress={onEditCounts} />
        </Notice>
      )}
      <Text variant="caption" color="textTertiary">
        {t('photo.hallRules')}
      </Text>
      {deniedSource && (
        <PermissionSheet
          title={t(`photo.${deniedSource}DeniedTitle`)}
          message={t(`photo.${deniedSource}DeniedBody`)}
          onClose={dismissDenial}
        />
      )}
    </Card>
  );
}
