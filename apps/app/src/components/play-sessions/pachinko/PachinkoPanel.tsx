import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Icon, ScreenScrollView, Stat, type IconName } from '@/components/ui';
import { useUndoableChanges } from '@/hooks/play-sessions/use-undoable-changes';
import { formatNumber } from '@/utils/format-number';
import { recordTotals } from '@/utils/play-sessions/entries/record-entries';
import type { PlaySession } from '@/utils/play-sessions/play-session';
import { appendSpinReading, replaceSpinReading } from '@/utils/play-sessions/record-spins';
import { getSpinReadings, isJackpotInProgress, type SpinReading } from '@/utils/play-sessions/spin-rate';
import { CounterFooter } from '../counter/CounterFooter';
import { NotesPanel } from '../counter/NotesPanel';
import { EndSessionSheet } from '../EndSessionSheet';
import { MoneyCard } from '../MoneyCard';
import { BorderSheet } from './BorderSheet';
import { SegmentChartCard } from './SegmentChartCard';
import { SpinRateCard } from './SpinRateCard';
import { SpinReadingList } from './SpinReadingList';
import { SpinReadingSheet } from './SpinReadingSheet';

type CountTileProps = {
  label: string;
  count: number;
  icon: IconName;
  isDisabled: boolean;
  onPress: () => void;
};

function CountTile({ label, count, icon, isDisabled, onPress }: CountTileProps): ReactElement {
  return (
    <Card
      tone={icon === 'add-circle' ? 'secondary' : undefined}
      aria-label={`${label} ${count}`}
      disabled={isDisabled}
      onPress={onPress}
      className="grow flex-row items-center justify-between gap-1 p-3"
    >
      <Stat label={label} value={formatNumber(count)} variant="numberMedium" />
      {!isDisabled && <Icon name={icon} size={22} color="onSecondaryContainer" />}
    </Card>
  );
}

/** A reading at an `index` past the last one is new. */
type SheetRequest =
  { type: 'border' | 'end' } | { type: 'reading'; readingType: SpinReading['type']; index: number };

type PachinkoPanelProps = { session: PlaySession };

export function PachinkoPanel({ session }: PachinkoPanelProps): ReactElement {
  const { t } = useTranslation();
  const history = useUndoableChanges(session);
  const { changeSession } = history;
  const [sheet, setSheet] = useState<SheetRequest>();
  const readings = getSpinReadings(session);
  const isEnded = session.status === 'ended';
  const nextType = isJackpotInProgress(session) ? 'resume' : 'spins';

  const closeSheet = (): void => setSheet(undefined);
  const openReading = (readingType: SpinReading['type'], index = readings.length): void =>
    setSheet({ type: 'reading', readingType, index });

  function saveReading(index: number, reading: SpinReading): void {
    changeSession((current) =>
      index < readings.length
        ? replaceSpinReading(current, index, reading)
        : appendSpinReading(current, reading),
    );
  }

  /** A jackpot in normal play opens a reading. A further jackpot before normal play resumes only increments `big`. */
  function addJackpot(): void {
    if (nextType === 'spins') openReading('jackpot');
    else
      changeSession((current) => ({
        ...recordTotals(current, { big: current.big + 1 }),
        spinReadings: readings,
      }));
  }

  return (
    <>
      <ScreenScrollView contentContainerClassName="grow gap-2 px-4 pb-2">
        <SpinRateCard session={session} onPress={() => setSheet({ type: 'border' })} />
        <MoneyCard session={session} onChange={changeSession} />
        <View className="flex-row flex-wrap gap-2">
          <CountTile
            label={t('pachinko.spins')}
            count={session.games - session.startCounts.games}
            icon="keypad"
            isDisabled={isEnded}
            onPress={() => openReading(nextType)}
          />
          <CountTile
            label={t('pachinko.jackpot')}
            count={session.big}
            icon="add-circle"
            isDisabled={isEnded}
            onPress={addJackpot}
          />
          <CountTile
            label="RUSH"
            count={session.reg}
            icon="add-circle"
            isDisabled={isEnded}
            onPress={() => changeSession((current) => recordTotals(current, { reg: current.reg + 1 }))}
          />
        </View>
        <SegmentChartCard session={session} />
        {readings.length > 0 && (
          <SpinReadingList readings={readings} onEdit={(index) => openReading(readings[index].type, index)} />
        )}
        <NotesPanel session={session} />
      </ScreenScrollView>
      <CounterFooter
        session={session}
        history={history}
        action={{
          icon: 'keypad',
          label: t(`pachinko.${nextType}`),
          accessibilityLabel: t(`pachinko.${nextType}Title`),
          onPress: () => openReading(nextType),
        }}
        onEnd={() => setSheet({ type: 'end' })}
      />
      {sheet?.type === 'reading' && (
        <SpinReadingSheet
          session={session}
          type={sheet.readingType}
          index={sheet.index}
          onSave={(reading) => saveReading(sheet.index, reading)}
          onDelete={() => changeSession((current) => replaceSpinReading(current, sheet.index))}
          onClose={closeSheet}
        />
      )}
      {sheet?.type === 'border' && (
        <BorderSheet
          session={session}
          onSave={(borderSpinRate) => changeSession(() => ({ borderSpinRate }))}
          onClose={closeSheet}
        />
      )}
      {sheet?.type === 'end' && <EndSessionSheet session={session} onClose={closeSheet} />}
    </>
  );
}
