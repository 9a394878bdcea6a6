import type { SlotModel } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { GlossaryTerm } from '@/components/glossary/GlossaryTerm';
import { Card, MAX_FONT_SCALE, Text } from '@/components/ui';
import type { GlossaryTermId } from '@/constants/glossary';
import { splitColumns, type SettingColumn } from '@/utils/models/setting-table';
import { SETTING_BADGE_SIZE } from './SettingBadge';
import { SettingTable } from './SettingTable';

/** The screen's gutters, the card's borders and padding, and the setting badge. */
const RESERVED_WIDTH = 2 * (16 + 1 + 16) + SETTING_BADGE_SIZE;
const COMPACT_SCREEN_WIDTH = 360;
const COMPACT_FONT = { variant: 'numberTiny', characterWidth: 7.2 } as const;
const REGULAR_FONT = { variant: 'numberSmall', characterWidth: 7.8 } as const;

type SettingTableCardProps = {
  model: SlotModel;
  title: string;
  columns: SettingColumn[];
  note?: string;
  terms: GlossaryTermId[];
};

/** Columns that do not fit the screen continue in another table below, so nothing scrolls sideways. */
export function SettingTableCard({
  model,
  title,
  columns,
  note,
  terms,
}: SettingTableCardProps): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const { variant, characterWidth } = width < COMPACT_SCREEN_WIDTH ? COMPACT_FONT : REGULAR_FONT;
  const maxRowLength = (width - RESERVED_WIDTH) / (characterWidth * Math.min(fontScale, MAX_FONT_SCALE));
  const footnotes = [note, columns.some(({ isEstimate }) => isEstimate) && t('models.estimateNote')].filter(
    Boolean,
  );
  return (
    <Card className="gap-3 px-4 pb-1 pt-4">
      <Text role="heading" variant="label">
        {title}
      </Text>
      {splitColumns(columns, maxRowLength).map((tableColumns) => (
        <SettingTable
          key={tableColumns[0].label}
          model={model}
          columns={tableColumns}
          valueVariant={variant}
        />
      ))}
      {footnotes.length > 0 && (
        <Text variant="caption" color="textTertiary">
          {footnotes.join('\n')}
        </Text>
      )}
      <View className="-mt-2 flex-row flex-wrap gap-x-4">
        {terms.map((term) => (
          <GlossaryTerm key={term} term={term} variant="caption" />
        ))}
      </View>
    </Card>
  );
}
