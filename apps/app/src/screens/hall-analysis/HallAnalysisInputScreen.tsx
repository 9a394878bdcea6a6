import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { isPlayed, MIN_PLAYED_ROWS } from '@rokuscope/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TableEditor } from '@/components/hall-analysis/TableEditor';
import { HallField } from '@/components/halls/HallField';
import {
  Button,
  Card,
  DateField,
  DiscardInputGuard,
  Notice,
  Screen,
  ScreenFooter,
  ScreenHeader,
  Text,
} from '@/components/ui';
import { useIsDaySaved } from '@/hooks/hall-analysis/use-hall-analyses';
import { useHallAnalysisLabels } from '@/hooks/hall-analysis/use-hall-analysis-labels';
import { useHallTableInput } from '@/hooks/hall-analysis/use-hall-table-input';
import { useTokyoDate } from '@/hooks/use-current-time';
import { useIsOnline } from '@/hooks/use-is-online';
import { saveHallAnalysis } from '@/stores/hall-analysis/hall-analyses';
import { findExceededLimit } from '@/utils/hall-analysis/table/warnings';
import { getHallReference } from '@/utils/play-sessions/get-hall-reference';

type HallAnalysisInputScreenProps = StaticScreenProps<{ hallId?: string; hallName?: string } | undefined>;

export function HallAnalysisInputScreen({ route }: HallAnalysisInputScreenProps): ReactElement {
  const { t } = useTranslation();
  const { describeWarning } = useHallAnalysisLabels();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const input = useHallTableInput();
  const [hall, setHall] = useState(getHallReference(route.params ?? {}));
  const [date, setDate] = useState(useTokyoDate());
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const isReplacement = useIsDaySaved(hall && { hallId: hall.id, date });
  const { rows } = input.table;

  function findInputError(): string | undefined {
    const exceededLimit = findExceededLimit(rows);
    if (exceededLimit) return describeWarning({ code: exceededLimit });
    if (rows.filter(isPlayed).length < MIN_PLAYED_ROWS)
      return t('hallAnalysis.tooFewRows', { minRows: MIN_PLAYED_ROWS });
    return hall ? undefined : t('hallAnalysis.hallRequired');
  }

  function submitRows(): void {
    setHasSubmitted(true);
    if (!hall || findInputError()) return;
    const analysisId = saveHallAnalysis(hall, date, rows).id;
    navigation.dispatch(StackActions.replace('HallAnalysis', { analysisId, shouldAskAi: isOnline }));
  }

  const error = hasSubmitted ? findInputError() : undefined;
  const header = (
    <>
      <Card className="px-4 py-1">
        <HallField value={hall} onChange={setHall} allowsPrivateHall />
        <DateField value={date} onChange={setDate} />
      </Card>
      {isReplacement && <Notice icon="swap-horizontal" message={t('hallAnalysis.replacesSaved')} />}
    </>
  );

  return (
    <Screen>
      <ScreenHeader title={t('hallAnalysis.newAnalysis')} />
      <TableEditor input={input} header={header} />
      <Text
        role={error ? 'alert' : undefined}
        variant="caption"
        color={error ? 'error' : 'textTertiary'}
        className="px-4 pt-2 text-center"
      >
        {error ?? t('hallAnalysis.aiDisclosure')}
      </Text>
      <ScreenFooter>
        <Button icon="sparkles" label={t('hallAnalysis.analyze')} onPress={submitRows} className="flex-1" />
      </ScreenFooter>
      <DiscardInputGuard hasInput={!input.isEmpty} />
    </Screen>
  );
}
