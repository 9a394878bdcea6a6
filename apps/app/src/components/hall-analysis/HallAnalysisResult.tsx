import { useNavigation } from '@react-navigation/native';
import { analyzeHallRows, type ModelStatistics, type UnitStatistics } from '@rokuscope/shared';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ImageExportFooter } from '@/components/sharing/ImageExportFooter';
import { ChipTabs, Screen, ScreenHeader } from '@/components/ui';
import { useHallSummary } from '@/hooks/hall-analysis/use-hall-analyses';
import { useModels } from '@/hooks/models/use-models';
import { useLanguage } from '@/hooks/use-language';
import { formatDateWithWeekday } from '@/utils/hall-analysis/format-statistics';
import { unpackRows, type HallAnalysis } from '@/utils/hall-analysis/hall-analysis';
import { joinDetails } from '@/utils/join-details';
import { AnalysisSuggestionCard } from './AnalysisSuggestionCard';
import { DeleteAnalysisButton } from './DeleteAnalysisButton';
import type { FindingActions } from './FindingsCard';
import { HallAnalysisImage } from './HallAnalysisImage';
import { MoveAnalysisButton } from './MoveAnalysisButton';
import { PatternsPanel } from './PatternsPanel';
import { RankingPanel } from './RankingPanel';
import { UnitListPanel } from './UnitListPanel';
import { UnitSheet } from './UnitSheet';

const TABS = ['overview', 'units', 'patterns'] as const;

type Selection = { tab: (typeof TABS)[number]; model?: ModelStatistics };

type HallAnalysisResultProps = { analysis: HallAnalysis; shouldAskAi: boolean };

export function HallAnalysisResult({ analysis, shouldAskAi }: HallAnalysisResultProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const models = useModels();
  const summary = useHallSummary(analysis);
  const [{ tab, model }, setSelection] = useState<Selection>({ tab: 'overview' });
  const [openUnit, setOpenUnit] = useState<UnitStatistics>();
  const { requestSummary } = summary;

  useEffect(() => {
    if (shouldAskAi) requestSummary();
  }, [shouldAskAi, requestSummary]);

  const statistics = analyzeHallRows(unpackRows(analysis.table), models);
  const subtitle = joinDetails(
    formatDateWithWeekday(analysis.date, language),
    t('hallAnalysis.unitCount', { count: analysis.table.unit.length }),
  );
  const actions: FindingActions = {
    onOpenModel: (selectedModel) => setSelection({ tab: 'units', model: selectedModel }),
    onOpenUnit: setOpenUnit,
    onOpenPatterns: () => setSelection({ tab: 'patterns' }),
  };

  function openHistory(): void {
    navigation.navigate(
      'HallHistory',
      { hallId: analysis.hallId, hallName: analysis.hallName },
      { pop: true },
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title={analysis.hallName}
        subtitle={subtitle}
        actions={
          <>
            <MoveAnalysisButton analysis={analysis} />
            <DeleteAnalysisButton hallDay={analysis} />
          </>
        }
      />
      <ChipTabs
        options={TABS.map((value) => ({ value, label: t(`hallAnalysis.${value}Tab`) }))}
        value={tab}
        onChange={(value) => setSelection({ tab: value })}
      />
      {tab === 'overview' && (
        <RankingPanel
          statistics={statistics}
          summary={summary}
          actions={actions}
          onOpenHistory={openHistory}
          footer={<AnalysisSuggestionCard analysis={analysis} />}
        />
      )}
      {tab === 'units' && (
        <UnitListPanel
          units={model?.units ?? statistics.units}
          hasDiffs={statistics.diffs.isUsable}
          onShowAll={model && (() => setSelection({ tab }))}
          onOpenUnit={setOpenUnit}
        />
      )}
      {tab === 'patterns' && <PatternsPanel statistics={statistics} onOpenUnit={setOpenUnit} />}
      <ImageExportFooter title={analysis.hallName}>
        <HallAnalysisImage title={analysis.hallName} subtitle={subtitle} statistics={statistics} />
      </ImageExportFooter>
      {openUnit && <UnitSheet unit={openUnit} onClose={() => setOpenUnit(undefined)} />}
    </Screen>
  );
}
