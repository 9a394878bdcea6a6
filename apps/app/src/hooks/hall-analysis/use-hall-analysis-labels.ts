import { MAX_HALL_MODELS, MAX_HALL_ROWS, type PlayTotals, type UnitStatistics } from '@rokuscope/shared';
import { useTranslation } from 'react-i18next';
import { useModels } from '@/hooks/models/use-models';
import { useLanguage } from '@/hooks/use-language';
import { getShortModelName } from '@/i18n/catalog-labels';
import { formatNumber, formatPayoutRate } from '@/utils/format-number';
import { formatAverageGames } from '@/utils/hall-analysis/format-statistics';
import {
  MAX_TABLE_HALLS,
  MAX_TABLE_LINES,
  MAX_TABLE_MEGABYTES,
} from '@/utils/hall-analysis/table/parse-hall-table';
import type { HallTableWarning } from '@/utils/hall-analysis/table/warnings';
import { joinDetails } from '@/utils/join-details';

type HallAnalysisLabels = {
  getModelLabel: (subject: { modelId: string | null; modelName: string }) => string;
  getRunLabel: (run: UnitStatistics[]) => string;
  describeTotals: (totals: PlayTotals) => string;
  describeWarning: (warning: HallTableWarning) => string;
};

export function useHallAnalysisLabels(): HallAnalysisLabels {
  const { t } = useTranslation();
  const language = useLanguage();
  const models = useModels();
  return {
    getModelLabel: ({ modelId, modelName }) => {
      const model = models.find(({ id }) => id === modelId);
      return model ? getShortModelName(model, language) : modelName || t('hallAnalysis.unknownModel');
    },
    getRunLabel: (run) =>
      t('hallAnalysis.unitRange', { firstUnit: run[0].unit, lastUnit: run[run.length - 1].unit }),
    describeTotals: (totals) => {
      const { payoutRate, winCount, unitCount } = totals;
      return payoutRate === null
        ? joinDetails(
            t('hallAnalysis.unitCount', { count: unitCount }),
            `${t('hallAnalysis.averageGames')} ${formatAverageGames(totals)}`,
          )
        : joinDetails(
            `${t('hallAnalysis.payoutRate')} ${formatPayoutRate(payoutRate)}`,
            t('hallAnalysis.winRecord', { winCount, unitCount }),
          );
    },
    describeWarning: ({ code, rowCount = 0 }) =>
      t(`hallInput.${code}`, {
        count: rowCount,
        megabytes: MAX_TABLE_MEGABYTES,
        maxLines: formatNumber(MAX_TABLE_LINES),
        maxHalls: MAX_TABLE_HALLS,
        maxRows: formatNumber(MAX_HALL_ROWS),
        maxModels: formatNumber(MAX_HALL_MODELS),
      }),
  };
}
