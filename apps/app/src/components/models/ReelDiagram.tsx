import type { PlayTips } from '@rokuscope/shared';
import { clsx } from 'clsx';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui';
import { REEL_GRADIENT } from '@/constants/reel-colors';
import { useLanguage } from '@/hooks/use-language';
import { getCatalogLabel } from '@/i18n/catalog-labels';
import { getReelInstructions, type ReelSymbolName } from '@/utils/models/reel-instructions';
import { ReelSymbol } from './ReelSymbol';

type ReelDiagramProps = { playTips: PlayTips };

/** Hidden from screen readers, because the text beside it says the same. */
export function ReelDiagram({ playTips }: ReelDiagramProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { watermelonLabelJa } = playTips;

  function renderLabel(label: string): ReactElement {
    return (
      <Text variant="labelTiny" color="background" className="text-center" maxFontSizeMultiplier={1.1}>
        {label}
      </Text>
    );
  }

  function renderSymbol(symbol: ReelSymbolName): ReactElement {
    if (symbol === 'none') return renderLabel(t('models.anySymbol'));
    if (symbol === 'watermelon' && watermelonLabelJa !== undefined)
      return renderLabel(getCatalogLabel({ labelJa: watermelonLabelJa }, language));
    return <ReelSymbol symbol={symbol} />;
  }

  return (
    <View aria-hidden className="flex-row justify-center gap-1.5 rounded-control bg-background p-3">
      {getReelInstructions(playTips).map(({ reel, stopNumber, symbol }) => (
        <View key={reel} className="max-w-[88px] flex-1 items-center gap-2">
          <View
            className={clsx(
              'h-[76px] w-full items-center justify-center overflow-hidden rounded-lg border-2',
              stopNumber === 1 ? 'border-primary' : 'border-border',
              symbol === undefined && stopNumber !== 1 && 'opacity-40',
            )}
          >
            <LinearGradient colors={REEL_GRADIENT} style={StyleSheet.absoluteFill} />
            <View>{symbol && renderSymbol(symbol)}</View>
          </View>
          <View
            className={clsx(
              'h-8 w-8 items-center justify-center rounded-full',
              stopNumber === 1 ? 'bg-primary' : 'border border-border bg-surfaceRaised',
            )}
          >
            <Text variant="numberSmall" color={stopNumber === 1 ? 'onPrimary' : 'textSecondary'}>
              {stopNumber}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}
