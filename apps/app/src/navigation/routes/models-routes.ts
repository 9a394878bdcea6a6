import { GlossaryScreen } from '@/screens/glossary/GlossaryScreen';
import { ModelExplainerScreen } from '@/screens/models/ModelExplainerScreen';
import { ModelScreen } from '@/screens/models/ModelScreen';
import { ModelsScreen } from '@/screens/models/ModelsScreen';

export const modelRoutes = {
  Models: { screen: ModelsScreen, linking: 'models' },
  Model: { screen: ModelScreen, linking: 'models/:modelId' },
  ModelExplainer: { screen: ModelExplainerScreen, linking: 'models/:modelId/explainer' },
  Glossary: { screen: GlossaryScreen, linking: 'glossary' },
};
