import type { ReactElement } from 'react';
import type { EntrySheetRequest } from './counter-tab';
import type { CountSheetProps } from './CountFormSheet';
import { CurrentCountSheet } from './CurrentCountSheet';
import { EntryEditSheet } from './EntryEditSheet';
import { HitEditSheet } from './HitEditSheet';
import { HitSheet } from './HitSheet';
import { KoyakuSheet } from './KoyakuSheet';
import { RangeQuestionSheet } from './RangeQuestionSheet';
import { SeatSheet } from './SeatSheet';
import { TotalsSheet } from './TotalsSheet';

const HIT_LOG_SHEETS = { hit: HitSheet, current: CurrentCountSheet, seat: SeatSheet };

type EntrySheetProps = CountSheetProps & { request: EntrySheetRequest };

export function EntrySheet({ request, ...props }: EntrySheetProps): ReactElement | undefined {
  switch (request.type) {
    case 'totals':
      return <TotalsSheet {...props} initialFieldName={request.fieldName} />;
    case 'koyaku':
      return <KoyakuSheet {...props} counter={request.counter} />;
    case 'range':
      return <RangeQuestionSheet {...props} counter={request.counter} />;
    case 'entry': {
      const { entryIndex } = request;
      // A sync can shorten the list while the sheet is open.
      const entry = props.session.entries.at(entryIndex);
      if (entry?.type === 'hit') return <HitEditSheet {...props} entry={entry} entryIndex={entryIndex} />;
      return entry && <EntryEditSheet {...props} entry={entry} entryIndex={entryIndex} />;
    }
    default: {
      const Sheet = HIT_LOG_SHEETS[request.type];
      return (
        props.machine.slotModel && (
          <Sheet {...props} initialFieldName={request.fieldName} model={props.machine.slotModel} />
        )
      );
    }
  }
}
