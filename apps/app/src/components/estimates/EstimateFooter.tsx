import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui';
import { useIsOnline } from '@/hooks/use-is-online';
import { Disclaimer } from './Disclaimer';

type EstimateFooterProps = { isContradictory: boolean; onAskAi?: () => void };

/** The disclaimer and the Ask AI button. They share one row, which leaves more height for the counter tiles. */
export function EstimateFooter({ isContradictory, onAskAi }: EstimateFooterProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <View className="flex-row items-center gap-3">
      <Disclaimer className="flex-1" />
      {onAskAi && (
        <Button
          variant="tonal"
          size="small"
          icon="sparkles"
          label={t('estimate.askAi')}
          isDisabled={!isOnline || isContradictory}
          onPress={onAskAi}
          className="max-w-[55%]"
        />
      )}
    </View>
  );
}
