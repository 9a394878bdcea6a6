import { useNavigation } from '@react-navigation/native';
import type { Counter } from '@rokuscope/shared';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';
import { CompactEstimateCard } from '@/components/estimates/CompactEstimateCard';
import { HintsPanel } from '@/components/estimates/hints/HintsPanel';
import { LiveEstimateCard } from '@/components/estimates/LiveEstimateCard';
import { ReelPhotoCard } from '@/components/estimates/photo/ReelPhotoCard';
import { MoneyCard } from '@/components/play-sessions/MoneyCard';
import { MoneySheet } from '@/components/play-sessions/MoneySheet';
import { ChipTabs, Notice, ScreenScrollView, Text } from '@/components/ui';
import { useCountHistory } from '@/hooks/play-sessions/use-count-history';
import { useMachine } from '@/hooks/play-sessions/use-machine';
import { useIsShortScreen } from '@/hooks/use-is-short-screen';
import { getOrCreateEstimate } from '@/stores/estimates/estimates';
import { updatePlaySession } from '@/stores/play-sessions/play-sessions';
import { applyHintChange } from '@/utils/estimates/session-hints';
import { countBonusesSinceGameEntry, hasPendingTaps } from '@/utils/play-sessions/counting';
import type { PlayCounts, PlaySession } from '@/utils/play-sessions/play-session';
import { createSessionSnapshot, estimateIfValid } from '@/utils/play-sessions/session-snapshot';
import { AskAiDisclosure } from './AskAiDisclosure';
import { ConfirmGamesSheet } from './ConfirmGamesSheet';
import { CountEntrySheet } from './CountEntrySheet';
import { CounterFooter } from './CounterFooter';
import { CounterGrid } from './CounterGrid';
import { GamesCard } from './GamesCard';
import { KoyakuSheet } from './KoyakuSheet';
import { NotesPanel } from './NotesPanel';
import { TrendPanel } from './TrendPanel';

const CONTENT_HEIGHT = 750;
const GAME_BASIS_NOTICE_HEIGHT = 60;

type PanelTab = 'counters' | 'hints' | 'notes' | 'notesAndPhoto' | 'trend';

type OpenSheet = { type: 'counts' | 'confirmGames' | 'end' } | { type: 'koyaku'; counter: Counter };

type CounterPanelProps = { session: PlaySession };

export function CounterPanel({ session }: CounterPanelProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const machine = useMachine(session);
  const hasGameBasisNotice = machine.slotModel?.gameBasis === 'normalGames';
  const isShortScreen = useIsShortScreen(
    CONTENT_HEIGHT + (hasGameBasisNotice ? GAME_BASIS_NOTICE_HEIGHT : 0),
  );
  const { changeCounts, undoChange, canUndo } = useCountHistory(session);
  const [tab, setTab] = useState<PanelTab>('counters');
  const [sheet, setSheet] = useState<OpenSheet>();
  const [isSubtracting, setIsSubtracting] = useState(false);

  const scrollViewRef = useRef<ScrollView>(null);

  const model = machine.slotModel;
  const snapshot = createSessionSnapshot(session);
  const estimate = model && estimateIfValid(model, snapshot);
  const newBonusCount = countBonusesSinceGameEntry(session);
  const isEstimatePinned = isShortScreen || tab !== 'counters';
  const tabs: PanelTab[] = model ? ['counters', 'hints', 'notesAndPhoto', 'trend'] : ['counters', 'notes'];

  function openResult(counts: PlayCounts, shouldAskAi: boolean): void {
    if (!model) return;
    const { id } = getOrCreateEstimate(session.id, model, createSessionSnapshot({ ...session, ...counts }));
    navigation.navigate('EstimateResult', { estimateId: id, shouldAskAi });
  }

  function askAi(): void {
    if (!estimate || hasPendingTaps(session) || newBonusCount > 0) setSheet({ type: 'confirmGames' });
    else openResult(session, true);
  }

  function saveCounts(counts: PlayCounts): void {
    changeCounts(() => counts);
  }

  function saveCountsAndAskAi(counts: PlayCounts): void {
    saveCounts(counts);
    openResult(counts, true);
  }

  function editCounts(counter?: Counter): void {
    setSheet(counter?.role === 'koyaku' ? { type: 'koyaku', counter } : { type: 'counts' });
  }

  /** On a short screen, keeps the counters in reach and lets the cards above them scroll away. */
  function scrollToCounters(): void {
    if (tab !== 'counters' || session.status !== 'active') return;
    scrollViewRef.current?.scrollToEnd({ animated: false });
    scrollViewRef.current?.flashScrollIndicators();
  }

  const closeSheet = (): void => setSheet(undefined);
  const estimateProps = {
    session,
    warning: newBonusCount > 1 ? t('counter.gamesOutdated') : undefined,
    onPress: estimate ? () => openResult(session, false) : editCounts,
  };
  const counterProps = { session, machine, isSubtracting, onChange: changeCounts, onEdit: editCounts };
  const sheetProps = { counts: session, machine, onClose: closeSheet };

  return (
    <>
      {model && isEstimatePinned && (
        <View className="px-4 pb-1">
          <CompactEstimateCard model={model} {...estimateProps} />
        </View>
      )}
      <ScreenScrollView
        ref={scrollViewRef}
        onContentSizeChange={scrollToCounters}
        onLayout={scrollToCounters}
        contentContainerClassName="grow gap-1"
      >
        <View className="gap-2 px-4">
          {model && !isEstimatePinned && <LiveEstimateCard model={model} {...estimateProps} />}
          {!model && <Notice message={t('playSessions.noEstimate')} />}
          <MoneyCard session={session} />
        </View>
        <ChipTabs
          options={tabs.map((value) => ({ value, label: t(`counter.${value}Tab`) }))}
          value={tab}
          onChange={setTab}
        />
        <View className="grow gap-2 px-4">
          {tab === 'counters' && (
            <>
              {hasGameBasisNotice && (
                <Text variant="caption" color="info">
                  {t('counter.normalGamesNotice')}
                </Text>
              )}
              <GamesCard {...counterProps} />
              <CounterGrid {...counterProps} estimate={estimate} />
            </>
          )}
          {tab === 'hints' && model && (
            <HintsPanel
              model={model}
              hints={session}
              isDisabled={session.status === 'ended'}
              onChange={(change) => updatePlaySession(session.id, applyHintChange(session, change))}
            />
          )}
          {tab === 'notesAndPhoto' && model && (
            <ReelPhotoCard
              sessionId={session.id}
              model={model}
              hasValidCounts={estimate !== undefined}
              onEditCounts={editCounts}
            />
          )}
          {(tab === 'notes' || tab === 'notesAndPhoto') && <NotesPanel session={session} />}
          {tab === 'trend' && model && <TrendPanel session={session} model={model} />}
        </View>
      </ScreenScrollView>
      {model && <AskAiDisclosure isAlwaysShown={tab === 'notesAndPhoto'} />}
      <CounterFooter
        session={session}
        hasEstimate={model !== undefined}
        canUndo={canUndo}
        isSubtracting={isSubtracting}
        onUndo={undoChange}
        onToggleSubtract={() => setIsSubtracting(!isSubtracting)}
        onAskAi={askAi}
        onEnd={() => setSheet({ type: 'end' })}
      />
      {sheet?.type === 'counts' && <CountEntrySheet {...sheetProps} onSubmit={saveCounts} />}
      {sheet?.type === 'koyaku' && (
        <KoyakuSheet {...sheetProps} counter={sheet.counter} onSubmit={saveCounts} />
      )}
      {sheet?.type === 'confirmGames' && <ConfirmGamesSheet {...sheetProps} onSubmit={saveCountsAndAskAi} />}
      {sheet?.type === 'end' && <MoneySheet session={session} endsSession onClose={closeSheet} />}
    </>
  );
}
