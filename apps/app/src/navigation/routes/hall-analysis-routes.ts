import { HallAnalysisInputScreen } from '@/screens/hall-analysis/HallAnalysisInputScreen';
import { HallAnalysisListScreen } from '@/screens/hall-analysis/HallAnalysisListScreen';
import { HallAnalysisScreen } from '@/screens/hall-analysis/HallAnalysisScreen';
import { HallHistoryScreen } from '@/screens/hall-analysis/HallHistoryScreen';
import { SeatComparisonScreen } from '@/screens/hall-analysis/SeatComparisonScreen';

export const hallAnalysisRoutes = {
  HallAnalyses: { screen: HallAnalysisListScreen, linking: 'hall-analyses' },
  HallAnalysisInput: { screen: HallAnalysisInputScreen, linking: 'hall-analyses/new' },
  HallAnalysis: { screen: HallAnalysisScreen, linking: 'hall-analyses/:analysisId' },
  HallHistory: { screen: HallHistoryScreen, linking: 'hall-history/:hallId' },
  SeatComparison: { screen: SeatComparisonScreen, linking: 'seats' },
};
