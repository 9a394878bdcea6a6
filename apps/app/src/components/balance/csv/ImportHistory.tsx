import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ConfirmSheet, ListSection, Text } from '@/components/ui';
import { useLanguage } from '@/hooks/use-language';
import { groupSessions, type BalanceGroup } from '@/utils/balance/groups';
import { formatDateTime } from '@/utils/format-date';
import { formatSignedYen } from '@/utils/format-number';
import { joinDetails } from '@/utils/join-details';
import type { PlaySession } from '@/utils/play-sessions/play-session';
import { sortNewestFirst } from '@/utils/sort-newest-first';

type ImportHistoryProps = { sessions: PlaySession[]; isBusy: boolean; onUndo: (importedAt: string) => void };

export function ImportHistory({ sessions, isBusy, onUndo }: ImportHistoryProps): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const [selectedImport, setSelectedImport] = useState<BalanceGroup>();
  const imports = sortNewestFirst(groupSessions(sessions, 'import'), ({ key }) => key);
  if (imports.length === 0) return null;

  return (
    <ListSection title={t('balanceCsv.history')}>
      {imports.map((group) => (
        <View key={group.key} className="flex-row items-center gap-2 py-2">
          <View className="flex-1">
            <Text variant="label">{formatDateTime(group.key, language)}</Text>
            <Text variant="caption" color="textTertiary">
              {joinDetails(
                t('balanceCsv.resultCount', { count: group.sessions.length }),
                formatSignedYen(group.totals.balanceYen),
              )}
            </Text>
          </View>
          <Button
            variant="secondary"
            size="small"
            label={t('balanceCsv.undo')}
            isLoading={isBusy}
            onPress={() => setSelectedImport(group)}
          />
        </View>
      ))}
      {selectedImport && (
        <ConfirmSheet
          title={t('balanceCsv.undoTitle')}
          message={t('balanceCsv.undoBody', { count: selectedImport.sessions.length })}
          confirmLabel={t('common.delete')}
          onConfirm={() => {
            setSelectedImport(undefined);
            onUndo(selectedImport.key);
          }}
          onClose={() => setSelectedImport(undefined)}
        />
      )}
    </ListSection>
  );
}
