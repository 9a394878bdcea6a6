import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { Card, OptionSheet, Tag, Text } from '@/components/ui';
import { NO_VALUE } from '@/utils/format-number';
import { assignColumn } from '@/utils/hall-analysis/table/columns';
import { joinDetails } from '@/utils/join-details';

type ColumnMappingCardProps<Field> = {
  fields: readonly Field[];
  getFieldLabel: (field: Field) => string;
  /** The field of each column; null for a column that is ignored. */
  columns: (Field | null)[];
  sampleCells: string[][];
  onChange: (columns: (Field | null)[]) => void;
};

export function ColumnMappingCard<Field extends string>({
  fields,
  getFieldLabel,
  columns,
  sampleCells,
  onChange,
}: ColumnMappingCardProps<Field>): ReactElement {
  const { t } = useTranslation();
  const [editedIndex, setEditedIndex] = useState<number>();
  const getOptionLabel = (field: Field | null): string =>
    field === null ? t('hallAnalysis.ignoredColumn') : getFieldLabel(field);
  const getColumnLabel = (index: number): string => t('hallAnalysis.column', { position: index + 1 });

  return (
    <Card className="gap-2 py-4">
      <Text role="heading" variant="label" className="px-4">
        {t('hallAnalysis.columns')}
      </Text>
      <ScrollView horizontal keyboardShouldPersistTaps="handled" contentContainerClassName="gap-1.5 px-4">
        {columns.map((field, index) => (
          <Pressable
            key={index}
            role="button"
            aria-label={joinDetails(getColumnLabel(index), getOptionLabel(field), sampleCells[0][index])}
            onPress={() => setEditedIndex(index)}
            className="max-w-40 gap-1.5 active:opacity-60"
          >
            <Tag icon="chevron-down" tone={field ? 'primary' : 'neutral'} label={getOptionLabel(field)} />
            <View className="gap-0.5 px-2.5">
              {sampleCells.map((cells, rowIndex) => (
                <Text
                  key={rowIndex}
                  variant="caption"
                  color={field ? 'textPrimary' : 'textTertiary'}
                  numberOfLines={1}
                >
                  {cells[index] || NO_VALUE}
                </Text>
              ))}
            </View>
          </Pressable>
        ))}
      </ScrollView>
      {editedIndex !== undefined && (
        <OptionSheet
          title={getColumnLabel(editedIndex)}
          options={[...fields, null].map((field) => ({ value: field, label: getOptionLabel(field) }))}
          value={columns[editedIndex]}
          onSelect={(field) => onChange(assignColumn(columns, editedIndex, field))}
          onClose={() => setEditedIndex(undefined)}
        />
      )}
    </Card>
  );
}
