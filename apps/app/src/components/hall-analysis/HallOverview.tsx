import type { HallStatistics } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { Disclaimer } from '@/components/estimates/Disclaimer';
import { Card } from '@/components/ui';
import { getDiffWarnings } from '@/utils/hall-analysis/table/warnings';
import { FindingsCard, type FindingActions } from './FindingsCard';
import { TableWarnings } from './TableWarnings';
import { TotalsRow } from './TotalsRow';

type HallOverviewProps = { statistics: HallStatistics; actions?: FindingActions };

/** The day's totals, warnings and findings, shown above the ranking on screen and in the exported image. */
export function HallOverview({ statistics, actions }: HallOverviewProps): ReactElement {
  return (
    <>
      <Card className="px-4 py-3">
        <TotalsRow totals={statistics.totals} />
      </Card>
      <TableWarnings warnings={getDiffWarnings(statistics.diffs)} />
      <FindingsCard statistics={statistics} actions={actions} />
      <Disclaimer />
    </>
  );
}
