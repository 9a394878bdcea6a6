import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import type { ColorName } from '@/constants/theme';
import { NO_VALUE } from '@/utils/format-number';

const VALUE_CLASSES = 'min-w-[26%] max-w-[38%] text-right';

export type ComparisonRow = {
  label: string;
  current?: string | null;
  suggested: string;
  isRemoval?: boolean;
};

function getSuggestedColor({ current, suggested, isRemoval }: ComparisonRow): ColorName {
  if (current === suggested) return 'textTertiary';
  return isRemoval ? 'error' : 'success';
}

type ComparisonTableProps = { rows: ComparisonRow[] };

export function ComparisonTable({ rows }: ComparisonTableProps): ReactElement {
  const { t } = useTranslation();
  const headings = [t('hallSuggestions.current'), t('hallSuggestions.suggested')];
  return (
    <View className="gap-2 rounded-control bg-surfaceRaised p-3">
      <View aria-hidden className="flex-row justify-end gap-2">
        {headings.map((heading) => (
          <Text key={heading} variant="caption" color="textTertiary" className={VALUE_CLASSES}>
            {heading}
          </Text>
        ))}
      </View>
      {rows.map((row) => (
        <View
          key={row.label}
          accessible
          aria-label={`${row.label}: ${headings[0]} ${row.current ?? NO_VALUE}, ${headings[1]} ${row.suggested}`}
          className="flex-row items-center gap-2"
        >
          <Text variant="caption" color="textSecondary" className="flex-1">
            {row.label}
          </Text>
          <Text variant="bodySmall" color="textTertiary" className={VALUE_CLASSES}>
            {row.current ?? NO_VALUE}
          </Text>
          <Text variant="labelSmall" color={getSuggestedColor(row)} className={VALUE_CLASSES}>
            {row.suggested}
          </Text>
        </View>
      ))}
    </View>
  );
}
