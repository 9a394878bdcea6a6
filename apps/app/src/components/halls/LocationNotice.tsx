import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { LocationFailure } from '@/adapters/location';
import { Button, Notice } from '@/components/ui';

type LocationNoticeProps = { failure: LocationFailure; onChoosePrefecture: () => void; onRetry: () => void };

export function LocationNotice({ failure, onChoosePrefecture, onRetry }: LocationNoticeProps): ReactElement {
  const { t } = useTranslation();
  const isDenied = failure === 'denied';
  return (
    <Notice icon="navigate-circle" title={t(`halls.${failure}`)} message={t('halls.fallbackBody')}>
      <View className="flex-row flex-wrap gap-2">
        <Button
          size="small"
          label={t('halls.choosePrefecture')}
          onPress={onChoosePrefecture}
          className="grow"
        />
        <Button
          variant="secondary"
          size="small"
          label={t(isDenied ? 'common.openSettings' : 'common.retry')}
          onPress={isDenied ? openSettings : onRetry}
          className="grow"
        />
      </View>
    </Notice>
  );
}
