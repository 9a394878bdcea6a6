import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Button, Notice, ScreenFooter, Text } from '@/components/ui';
import { COLORS } from '@/constants/theme';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useIsOnline } from '@/hooks/use-is-online';
import { RotatingRays } from './RotatingRays';
import { TearingPack } from './TearingPack';

type SealedStageProps = {
  seriesName: string | undefined;
  packWidth: number;
  isTearing: boolean;
  isPending: boolean;
  error: Error | null;
  onOpen: () => void;
};

export function SealedStage({
  seriesName,
  packWidth,
  isTearing,
  isPending,
  error,
  onOpen,
}: SealedStageProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const isDisabled = isTearing || !isOnline;
  return (
    <>
      <Pressable
        accessible={false}
        disabled={isDisabled || isPending}
        onPress={() => onOpen()}
        className="flex-1 items-center justify-center"
      >
        <RotatingRays size={packWidth * 3.2} color={COLORS.secondary} />
        <TearingPack width={packWidth} isTearing={isTearing} />
      </Pressable>
      <View className="min-h-24 gap-1 px-4">
        {error && (
          <Notice
            tone="error"
            icon="alert-circle"
            title={getErrorMessage(error)}
            message={t('cards.retryNote')}
          />
        )}
        {!error && !isTearing && (
          <>
            <Text variant="labelSmall" color="onSecondaryContainer" className="text-center">
              {t('cards.packReady')}
            </Text>
            <Text role="heading" variant="headline" className="text-center">
              {seriesName}
            </Text>
          </>
        )}
      </View>
      <ScreenFooter>
        <Button
          icon="sparkles"
          label={t(error ? 'common.retry' : 'cards.open')}
          onPress={onOpen}
          isLoading={isPending}
          isDisabled={isDisabled}
          className="flex-1"
        />
      </ScreenFooter>
    </>
  );
}
