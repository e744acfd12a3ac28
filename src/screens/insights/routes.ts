import { AllPatternsScreen } from './AllPatternsScreen';
import { EvidenceScreen } from './evidence/EvidenceScreen';
import { ExampleInsightsScreen } from './ExampleInsightsScreen';

export const insightsRoutes = {
  AllPatterns: AllPatternsScreen,
  Evidence: EvidenceScreen,
  ExampleInsights: ExampleInsightsScreen,
};
