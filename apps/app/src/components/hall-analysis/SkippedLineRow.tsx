import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import type { SkippedLine } from '@/utils/hall-analysis/table/read-lines';
import { isRejectedRow } from '@/utils/hall-analysis/table/warnings';
import { joinDetails } from '@/utils/join-details';

const MAX_QUOTED_LENGTH = 20;

type SkippedLineRowProps = { line: SkippedLine };

export function SkippedLineRow({ line }: SkippedLineRowProps): ReactElement {
  const { t } = useTranslation();
  const { lineNumber, reason, cell = '', text } = line;
  return (
    <View className="mx-4 border-b border-border py-2">
      <Text variant="bodySmall" numberOfLines={1}>
        {text}
      </Text>
      <Text variant="caption" color={isRejectedRow(line) ? 'warning' : 'textTertiary'}>
        {joinDetails(
          t('hallAnalysis.line', { lineNumber }),
          t(`hallAnalysis.${reason}`, { cell: cell.slice(0, MAX_QUOTED_LENGTH) }),
        )}
      </Text>
    </View>
  );
}
