import { HallAnalysisInputScreen } from '@/screens/hall-analysis/HallAnalysisInputScreen';
import { HallAnalysisListScreen } from '@/screens/hall-analysis/HallAnalysisListScreen';
import { HallAnalysisScreen } from '@/screens/hall-analysis/HallAnalysisScreen';

export const hallAnalysisRoutes = {
  HallAnalyses: { screen: HallAnalysisListScreen, linking: 'hall-analyses' },
  HallAnalysisInput: { screen: HallAnalysisInputScreen, linking: 'hall-analyses/new' },
  HallAnalysis: { screen: HallAnalysisScreen, linking: 'hall-analyses/:analysisId' },
};
