import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BottomSheet, List, Text } from '@/components/ui';
import type { SkippedLine } from '@/utils/hall-analysis/table/line-reader';
import { isRejectedRow } from '@/utils/hall-analysis/table/warnings';
import { joinDetails } from '@/utils/join-details';

const MAX_QUOTED_LENGTH = 20;

type SkippedLinesSheetProps = { lines: SkippedLine[]; onClose: () => void };

/** Lists the rejected unit rows first, and then the page text and summary lines. */
export function SkippedLinesSheet({ lines, onClose }: SkippedLinesSheetProps): ReactElement {
  const { t } = useTranslation();

  function renderLine({ item: line }: { item: SkippedLine }): ReactElement {
    const { lineNumber, reason, cell = '', text } = line;
    return (
      <View className="mx-4 border-b border-border py-2">
        <Text variant="bodySmall" numberOfLines={1}>
          {text}
        </Text>
        <Text variant="caption" color={isRejectedRow(line) ? 'warning' : 'textTertiary'}>
          {joinDetails(
            t('hallAnalysis.line', { lineNumber }),
            t(`hallInput.${reason}`, { cell: cell.slice(0, MAX_QUOTED_LENGTH) }),
          )}
        </Text>
      </View>
    );
  }

  return (
    <BottomSheet title={t('hallAnalysis.linesSkipped', { count: lines.length })} onClose={onClose} hasList>
      <List
        data={[...lines.filter(isRejectedRow), ...lines.filter((line) => !isRejectedRow(line))]}
        renderItem={renderLine}
        keyExtractor={({ lineNumber }) => String(lineNumber)}
      />
    </BottomSheet>
  );
}
