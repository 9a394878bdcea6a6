import type { SlotModel } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/hooks/use-language';
import { getBonusColumns, getKoyakuColumns } from '@/utils/models/setting-table';
import { SettingTableCard } from './SettingTableCard';

type SettingTablesProps = { model: SlotModel };

export function SettingTables({ model }: SettingTablesProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const koyakuColumns = getKoyakuColumns(model, language);
  const countsNormalGames = model.gameBasis === 'normalGames';
  return (
    <>
      <SettingTableCard
        model={model}
        title={t('models.bonusTable')}
        columns={getBonusColumns(model, t, language)}
        note={countsNormalGames ? t('models.normalGamesNote') : undefined}
        terms={['setting', countsNormalGames ? 'firstHit' : 'combinedRate', 'payoutRate']}
      />
      {koyakuColumns.length > 0 && (
        <SettingTableCard
          model={model}
          title={t('models.koyakuTable')}
          columns={koyakuColumns}
          terms={countsNormalGames ? ['koyaku', 'at'] : ['koyaku']}
        />
      )}
    </>
  );
}
