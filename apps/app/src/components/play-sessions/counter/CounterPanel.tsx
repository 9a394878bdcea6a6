import { isAType, type Counter, type SlotModel } from '@rokuscope/shared';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';
import { CeilingCard } from '@/components/ceilings/CeilingCard';
import { HintsPanel } from '@/components/estimates/hints/HintsPanel';
import { EndSessionSheet } from '@/components/play-sessions/EndSessionSheet';
import { MoneyCard } from '@/components/play-sessions/MoneyCard';
import { ChipTabs, Notice, ScreenScrollView } from '@/components/ui';
import { useMachine } from '@/hooks/play-sessions/use-machine';
import { useUndoableChanges } from '@/hooks/play-sessions/use-undoable-changes';
import { useIsShortScreen } from '@/hooks/use-is-short-screen';
import { applyHintChange } from '@/utils/estimates/session-hints';
import { listCustomCounters } from '@/utils/play-sessions/custom-counters';
import { isLateFirstTap } from '@/utils/play-sessions/entries/counting-range';
import { hasHitLog } from '@/utils/play-sessions/entries/hit-types';
import { recordTap } from '@/utils/play-sessions/entries/record-entries';
import type { PlayCounts } from '@/utils/play-sessions/entries/session-entry';
import type { PlaySession } from '@/utils/play-sessions/play-session';
import type { EntrySheetRequest } from './counter-tab';
import { CounterEstimate } from './CounterEstimate';
import { CounterFooter } from './CounterFooter';
import { CountersTab } from './CountersTab';
import { EntriesTab } from './EntriesTab';
import { EntrySheet } from './EntrySheet';
import { HitsTab } from './HitsTab';
import { NotesTab } from './NotesTab';
import { TrendPanel } from './TrendPanel';

const MIN_FULL_LAYOUT_HEIGHT = 750;

type PanelTab = 'hits' | 'counters' | 'koyaku' | 'hints' | 'notes' | 'notesAndPhoto' | 'trend' | 'entries';

function listTabs(model: SlotModel | undefined): PanelTab[] {
  if (!model) return ['counters', 'notes', 'entries'];
  const countingTabs: PanelTab[] = hasHitLog(model) ? ['hits', 'koyaku'] : ['counters'];
  return [...countingTabs, 'hints', isAType(model) ? 'notesAndPhoto' : 'notes', 'trend', 'entries'];
}

type CounterPanelProps = { session: PlaySession };

export function CounterPanel({ session }: CounterPanelProps): ReactElement {
  const { t } = useTranslation();
  const catalogMachine = useMachine(session);
  const machine = {
    ...catalogMachine,
    counters: [...catalogMachine.counters, ...listCustomCounters(session)],
  };
  const model = machine.slotModel;
  const isShortScreen = useIsShortScreen(MIN_FULL_LAYOUT_HEIGHT);
  const history = useUndoableChanges(session);
  const [selectedTab, setSelectedTab] = useState<PanelTab>();
  const [sheetRequest, setSheetRequest] = useState<EntrySheetRequest>();
  const [isEnding, setIsEnding] = useState(false);
  const scrollViewRef = useRef<ScrollView>(null);

  const tabs = listTabs(model);
  const tab = tabs.find((candidate) => candidate === selectedTab) ?? tabs[0];
  const isFirstTab = tab === tabs[0];
  // The compact card is pinned instead of the full card wherever the content needs the height.
  const isEstimatePinned = isShortScreen || !isFirstTab;

  function tapCounter(counter: Counter, step: 1 | -1): void {
    void impactAsync(counter.role === 'koyaku' ? ImpactFeedbackStyle.Light : ImpactFeedbackStyle.Heavy);
    if (step === 1 && isLateFirstTap(session, counter)) setSheetRequest({ type: 'range', counter });
    history.changeSession((current) => recordTap(current, machine.counters, counter, step));
  }

  function saveCounts(counts: PlayCounts): void {
    setSheetRequest(undefined);
    history.changeSession(() => counts);
  }

  function selectTab(nextTab: PanelTab): void {
    setSelectedTab(nextTab);
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }

  /** On a short screen, scrolls to the end so that the counter tiles are visible. */
  function scrollToCounters(): void {
    if (!isShortScreen || tab !== 'counters' || session.status !== 'active') return;
    scrollViewRef.current?.scrollToEnd({ animated: false });
    scrollViewRef.current?.flashScrollIndicators();
  }

  const tabProps = {
    session,
    machine,
    onChange: history.changeSession,
    onTap: tapCounter,
    onOpenSheet: setSheetRequest,
  };
  const hitAction = {
    icon: 'flash',
    label: t('hits.hit'),
    onPress: () => setSheetRequest({ type: 'hit' }),
  } as const;
  const totalsAction = {
    icon: 'keypad',
    label: t('counter.countsAction'),
    accessibilityLabel: t('counter.enterCounts'),
    onPress: () => setSheetRequest({ type: 'totals' }),
  } as const;

  return (
    <>
      {model && isEstimatePinned && (
        <View className="px-4 py-1">
          <CounterEstimate {...tabProps} model={model} variant="compact" />
        </View>
      )}
      <ScreenScrollView
        ref={scrollViewRef}
        onContentSizeChange={scrollToCounters}
        onLayout={scrollToCounters}
        contentContainerClassName="grow gap-1 pt-1"
      >
        {isFirstTab && (
          <View className="gap-1.5 px-4">
            {model ? (
              <CounterEstimate {...tabProps} model={model} variant={isEstimatePinned ? 'footer' : 'full'} />
            ) : (
              <Notice message={t('playSessions.noEstimate')} />
            )}
            {model && tab === 'hits' && (
              <CeilingCard
                session={session}
                model={model}
                onChange={history.changeSession}
                onEditCurrent={(fieldName) => setSheetRequest({ type: 'current', fieldName })}
              />
            )}
            <MoneyCard session={session} onChange={history.changeSession} />
          </View>
        )}
        <ChipTabs
          options={tabs.map((value) => ({ value, label: t(`counter.${value}Tab`) }))}
          value={tab}
          onChange={selectTab}
        />
        <View className="grow gap-1.5 px-4">
          {tab === 'hits' && model && <HitsTab {...tabProps} model={model} />}
          {(tab === 'counters' || tab === 'koyaku') && <CountersTab {...tabProps} />}
          {tab === 'hints' && model && (
            <HintsPanel
              model={model}
              hints={session}
              isDisabled={session.status === 'ended'}
              onChange={(change) => history.changeSession((current) => applyHintChange(current, change))}
            />
          )}
          {(tab === 'notes' || tab === 'notesAndPhoto') && <NotesTab {...tabProps} />}
          {tab === 'trend' && model && <TrendPanel session={session} model={model} />}
          {tab === 'entries' && <EntriesTab {...tabProps} />}
        </View>
      </ScreenScrollView>
      <CounterFooter
        session={session}
        history={history}
        action={tabs.includes('hits') ? hitAction : totalsAction}
        onEnd={() => setIsEnding(true)}
      />
      {sheetRequest && (
        <EntrySheet
          request={sheetRequest}
          session={session}
          machine={machine}
          onSubmit={saveCounts}
          onClose={() => setSheetRequest(undefined)}
        />
      )}
      {isEnding && <EndSessionSheet session={session} onClose={() => setIsEnding(false)} />}
    </>
  );
}
