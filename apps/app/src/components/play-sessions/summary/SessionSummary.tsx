import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ImageExportFooter } from '@/components/sharing/ImageExportFooter';
import { IconButton, ScreenHeader, ScreenScrollView, Text } from '@/components/ui';
import { useShortMachineName } from '@/hooks/play-sessions/use-session-labels';
import { useTokyoDate } from '@/hooks/use-current-time';
import { useLanguage } from '@/hooks/use-language';
import { updatePlaySession } from '@/stores/play-sessions/play-sessions';
import { formatTags } from '@/utils/balance/tags';
import { NO_VALUE } from '@/utils/format-number';
import { joinDetails } from '@/utils/join-details';
import { formatStartDate, formatTimeRange } from '@/utils/play-sessions/format-start-time';
import type { PlaySession } from '@/utils/play-sessions/play-session';
import { getSessionDate } from '@/utils/play-sessions/session-times';
import { ConflictBanner } from '../ConflictBanner';
import { DetailsSheet } from '../DetailsSheet';
import { MoneySheet } from '../MoneySheet';
import { PlaySessionMenu } from '../PlaySessionMenu';
import { ResultSheet } from '../result/ResultSheet';
import { ValueListCard } from './ValueListCard';
import { PlayCards } from './PlayCards';
import { ResultCard } from './ResultCard';

type SessionSummaryProps = { session: PlaySession };

export function SessionSummary({ session }: SessionSummaryProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const name = useShortMachineName(session);
  const isToday = useTokyoDate() === getSessionDate(session);
  const [openSheet, setOpenSheet] = useState<'menu' | 'amounts' | 'details'>();
  const { id: sessionId, isResultOnly, hallName, unit } = session;
  const date = formatStartDate(session, language);

  const closeSheet = (): void => setOpenSheet(undefined);
  const sheetProps = {
    session,
    onSave: (changes: Partial<PlaySession>) => updatePlaySession(sessionId, changes),
    onClose: closeSheet,
  };
  const details = [
    { label: t('playSessions.time'), value: formatTimeRange(session) || NO_VALUE },
    { label: t('playSessions.tags'), value: formatTags(session.tags) || NO_VALUE },
    { label: t('playSessions.memo'), value: session.memo || NO_VALUE },
  ];
  const nextMachineAction = {
    label: t('playSessions.nextMachine'),
    onPress: () => navigation.navigate('PlaySessionSetup'),
  };

  return (
    <>
      <ScreenHeader
        title={name}
        subtitle={joinDetails(date, hallName, unit !== null && t('playSessions.unitLabel', { unit }))}
        actions={
          <IconButton
            icon="ellipsis-horizontal"
            label={t('common.menu')}
            onPress={() => setOpenSheet('menu')}
          />
        }
      />
      <ConflictBanner session={session} />
      <ScreenScrollView contentContainerClassName="grow gap-2 px-4 pb-2">
        <ResultCard session={session} onPress={() => setOpenSheet('amounts')} />
        {!isResultOnly && (
          <PlayCards
            session={session}
            onOpenCounter={() => navigation.navigate('PlaySession', { sessionId })}
          />
        )}
        <ValueListCard
          rows={details}
          accessibilityHint={t('playSessions.details')}
          onPress={() => setOpenSheet('details')}
        />
      </ScreenScrollView>
      {/* The image omits the hall, unit, tags and memo. */}
      <ImageExportFooter
        title={name}
        secondaryAction={isToday && !isResultOnly ? nextMachineAction : undefined}
      >
        <View>
          <Text variant="headline">{name}</Text>
          <Text variant="bodySmall" color="textTertiary">
            {date}
          </Text>
        </View>
        <ResultCard session={session} />
        {!isResultOnly && <PlayCards session={session} />}
      </ImageExportFooter>
      {openSheet === 'menu' && (
        <PlaySessionMenu session={session} onClose={closeSheet} onDeleted={navigation.goBack} />
      )}
      {openSheet === 'amounts' &&
        (isResultOnly ? (
          <ResultSheet result={session} onClose={closeSheet} />
        ) : (
          <MoneySheet {...sheetProps} />
        ))}
      {openSheet === 'details' && <DetailsSheet {...sheetProps} />}
    </>
  );
}
