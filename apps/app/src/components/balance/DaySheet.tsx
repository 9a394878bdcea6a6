import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PlaySessionRow } from '@/components/play-sessions/PlaySessionRow';
import { BottomSheet, Button } from '@/components/ui';
import { useOpenSession } from '@/hooks/play-sessions/use-open-session';
import { useLanguage } from '@/hooks/use-language';
import type { BalanceGroup } from '@/utils/balance/groups';
import { formatStartDate } from '@/utils/play-sessions/format-start-time';
import { TotalsCard } from './TotalsCard';

type DaySheetProps = { day: BalanceGroup; onAddResult: () => void; onClose: () => void };

export function DaySheet({ day: { sessions, totals }, onAddResult, onClose }: DaySheetProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const openSession = useOpenSession();
  return (
    <BottomSheet
      title={formatStartDate(sessions[0], language)}
      onClose={onClose}
      footer={<Button icon="add" label={t('balance.addResult')} onPress={onAddResult} />}
    >
      <TotalsCard totals={totals} />
      <View>
        {sessions.map((session, index) => (
          <PlaySessionRow
            key={session.id}
            session={session}
            isFirst={index === 0}
            isLast={index === sessions.length - 1}
            onPress={() => {
              onClose();
              openSession(session);
            }}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
