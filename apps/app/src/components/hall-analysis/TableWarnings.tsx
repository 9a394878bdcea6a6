import type { ReactElement } from 'react';
import { Notice } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import { useHallAnalysisLabels } from '@/hooks/hall-analysis/use-hall-analysis-labels';
import type { HallTableWarning } from '@/utils/hall-analysis/table/warnings';

const TONES_BY_CODE: Partial<Record<HallTableWarning['code'], Tone>> = {
  textTooLarge: 'error',
  tooManyRows: 'error',
  tooManyModels: 'error',
  tooManyHalls: 'error',
  assumedColumns: 'info',
  inferredColumns: 'info',
};

type TableWarningsProps = { warnings: HallTableWarning[] };

export function TableWarnings({ warnings }: TableWarningsProps): ReactElement[] {
  const { describeWarning } = useHallAnalysisLabels();
  return warnings.map((warning) => {
    const tone = TONES_BY_CODE[warning.code] ?? 'warning';
    return (
      <Notice
        key={warning.code}
        tone={tone}
        icon={tone === 'info' ? undefined : 'warning'}
        message={describeWarning(warning)}
      />
    );
  });
}
