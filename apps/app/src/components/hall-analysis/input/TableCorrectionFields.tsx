import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ModelField } from '@/components/models/ModelField';
import { Chip, Notice, OptionRow } from '@/components/ui';
import type { TableCorrections } from '@/hooks/hall-analysis/use-hall-table-input';
import { COLUMN_FIELDS } from '@/utils/hall-analysis/table/columns';
import type { HeadingChoice } from '@/utils/hall-analysis/table/model-headings';
import type { HallTable } from '@/utils/hall-analysis/table/parse-hall-table';
import { ColumnMappingCard } from '../ColumnMappingCard';
import { TableWarnings } from '../TableWarnings';
import { SkippedLinesSheet } from './SkippedLinesSheet';

/** Limits the checkboxes when the text is not a hall table. A real table has fewer unlisted models than this. */
const MAX_HEADING_COUNT = 50;

type TableCorrectionFieldsProps = {
  table: HallTable;
  corrections: TableCorrections;
  onCorrect: (corrections: TableCorrections) => void;
};

/**
 * One text's warnings, and the controls with which the player corrects its columns, headings and missing model name.
 */
export function TableCorrectionFields({
  table,
  corrections,
  onCorrect,
}: TableCorrectionFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { warnings, skippedLines, headingChoices, columns, sampleCells } = table;
  const [isMappingRequested, setIsMappingRequested] = useState<boolean>();
  const [isSkippedOpen, setIsSkippedOpen] = useState(false);
  const isMappingUncertain =
    corrections.columns !== undefined || warnings.some(({ code }) => code.endsWith('Columns'));
  const isMappingOpen = sampleCells.length > 0 && (isMappingRequested ?? isMappingUncertain);

  function toggleHeading({ name, isModel }: HeadingChoice): void {
    const otherChoices = corrections.headingChoices?.filter((choice) => choice.name !== name) ?? [];
    onCorrect({ headingChoices: [...otherChoices, { name, isModel: !isModel }] });
  }

  return (
    <>
      <TableWarnings
        warnings={warnings.filter(({ code }) => code !== 'missingModel' || !corrections.modelName)}
      />
      {warnings.some(({ code }) => code === 'missingModel') && (
        <ModelField
          label={t('hallInput.defaultModel')}
          modelName={corrections.modelName}
          kinds={['slot']}
          allowsUnlisted
          onSelect={({ modelName }) => onCorrect({ modelName })}
          onClear={() => onCorrect({ modelName: '' })}
        />
      )}
      {headingChoices.length > 0 && (
        <Notice tone="warning" icon="help-circle" message={t('hallInput.unlistedHeadings')}>
          <View className="-my-2">
            {headingChoices.slice(0, MAX_HEADING_COUNT).map((choice) => (
              <OptionRow
                key={choice.name}
                role="checkbox"
                title={choice.name}
                isSelected={choice.isModel}
                onPress={() => toggleHeading(choice)}
              />
            ))}
          </View>
        </Notice>
      )}
      <View className="flex-row flex-wrap gap-x-2">
        {sampleCells.length > 0 && (
          <Chip
            icon="grid-outline"
            label={t('hallAnalysis.columns')}
            isSelected={isMappingOpen}
            onPress={() => setIsMappingRequested(!isMappingOpen)}
          />
        )}
        {skippedLines.length > 0 && (
          <Chip
            icon="eye-off-outline"
            label={t('hallAnalysis.linesSkipped', { count: skippedLines.length })}
            onPress={() => setIsSkippedOpen(true)}
          />
        )}
      </View>
      {isMappingOpen && (
        <ColumnMappingCard
          fields={COLUMN_FIELDS}
          getFieldLabel={(field) => t(`hallAnalysis.${field}`)}
          columns={columns}
          sampleCells={sampleCells}
          onChange={(chosenColumns) => onCorrect({ columns: chosenColumns })}
        />
      )}
      {isSkippedOpen && <SkippedLinesSheet lines={skippedLines} onClose={() => setIsSkippedOpen(false)} />}
    </>
  );
}
