import type { SlotModel } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Card, MAX_FONT_SCALE, Text } from '@/components/ui';
import { splitColumns, type SettingColumn } from '@/utils/models/setting-table';
import { SETTING_BADGE_SIZE } from './SettingBadge';
import { SettingTable } from './SettingTable';

/** The screen's gutters, the card's borders and padding, and the setting badge. */
const RESERVED_WIDTH = 2 * (16 + 1 + 16) + SETTING_BADGE_SIZE;
const COMPACT_SCREEN_WIDTH = 360;
const COMPACT_FIGURE = { variant: 'figureTiny', characterWidth: 7.2 } as const;
const REGULAR_FIGURE = { variant: 'figureSmall', characterWidth: 7.8 } as const;

type SettingTableCardProps = { model: SlotModel; title: string; columns: SettingColumn[]; note?: string };

/** Columns that do not fit the screen continue in another table below, so nothing scrolls sideways. */
export function SettingTableCard({ model, title, columns, note }: SettingTableCardProps): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const { variant, characterWidth } = width < COMPACT_SCREEN_WIDTH ? COMPACT_FIGURE : REGULAR_FIGURE;
  const maxRowLength = (width - RESERVED_WIDTH) / (characterWidth * Math.min(fontScale, MAX_FONT_SCALE));
  const footnotes = [note, columns.some(({ isEstimate }) => isEstimate) && t('models.estimateNote')].filter(
    Boolean,
  );
  return (
    <Card>
      <Text role="heading" variant="label">
        {title}
      </Text>
      {splitColumns(columns, maxRowLength).map((tableColumns) => (
        <SettingTable
          key={tableColumns[0].label}
          model={model}
          columns={tableColumns}
          figureVariant={variant}
        />
      ))}
      {footnotes.length > 0 && (
        <Text variant="caption" color="textTertiary">
          {footnotes.join('\n')}
        </Text>
      )}
    </Card>
  );
}
