import type { SlotModel } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/hooks/use-language';
import { getBonusColumns, getKoyakuColumns } from '@/utils/models/setting-table';
import { AnalysisNotesCard } from './AnalysisNotesCard';
import { HintGroupsCard } from './HintGroupsCard';
import { SettingTableCard } from './SettingTableCard';

type SlotFiguresProps = { model: SlotModel };

export function SlotFigures({ model }: SlotFiguresProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const koyakuColumns = getKoyakuColumns(model, language);
  return (
    <>
      <SettingTableCard
        model={model}
        title={t('models.bonusTable')}
        columns={getBonusColumns(model, t, language)}
        note={model.gameBasis === 'normalGames' ? t('models.normalGamesNote') : undefined}
      />
      {koyakuColumns.length > 0 && (
        <SettingTableCard model={model} title={t('models.koyakuTable')} columns={koyakuColumns} />
      )}
      <AnalysisNotesCard model={model} />
      <HintGroupsCard model={model} />
    </>
  );
}
