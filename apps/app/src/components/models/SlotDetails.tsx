import { isAType, type SlotModel } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { AnalysisNotesCard } from './AnalysisNotesCard';
import { CeilingsCard } from './CeilingsCard';
import { HintGroupsCard } from './HintGroupsCard';
import { PlayTipsCard } from './PlayTipsCard';
import { SettingTables } from './SettingTables';

type SlotDetailsProps = { model: SlotModel };

/** Shows the setting tables before the hints for an A-type, and after the ceilings and hints for any other model. */
export function SlotDetails({ model }: SlotDetailsProps): ReactElement {
  const playTips = model.playTips && <PlayTipsCard playTips={model.playTips} />;
  if (isAType(model)) {
    return (
      <>
        {model.ceilings.length > 0 && <CeilingsCard model={model} />}
        <SettingTables model={model} />
        {model.hintGroups.length > 0 && <HintGroupsCard model={model} />}
        {playTips}
        <AnalysisNotesCard model={model} />
      </>
    );
  }
  return (
    <>
      <CeilingsCard model={model} />
      <HintGroupsCard model={model} />
      {playTips}
      <SettingTables model={model} />
      <AnalysisNotesCard model={model} />
    </>
  );
}
