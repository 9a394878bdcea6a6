import { parseISO } from 'date-fns/parseISO';
import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { HallNote } from '@/api/generated/client';
import { Button, Card, Icon, IconButton, Tag, Text } from '@/components/ui';
import { useTokyoDate } from '@/hooks/use-current-time';
import { useLanguage } from '@/hooks/use-language';
import { formatDate } from '@/utils/format-date';
import { findNextEventDate, parseWebUrl } from '@/utils/halls/hall-note';
import { joinDetails } from '@/utils/join-details';
import { showToast } from '@/utils/toast';

type HallNoteCardProps = { note: HallNote; onEdit: () => void };

export function HallNoteCard({ note, onEdit }: HallNoteCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useTokyoDate();
  const nextEventDate = findNextEventDate(note.eventDayDigits, today);
  const dataUrl = parseWebUrl(note.dataUrl ?? '');
  const eventDays = joinDetails(
    note.eventDayDigits.length > 0 && t('myHall.daysEndingIn', { digits: note.eventDayDigits.join(', ') }),
    note.otherEventDays,
  );
  const rows = [
    { label: t('myHall.eventDays'), value: eventDays },
    { label: t('myHall.lotteryTime'), value: note.lotteryTime },
    { label: t('myHall.rates'), value: note.rates },
  ].filter(({ value }) => value);

  return (
    <Card testID="hall-note" className="gap-2 px-4 pb-4 pt-1">
      <View className="-mb-1 flex-row items-center">
        <View className="flex-1 flex-row flex-wrap items-center gap-1.5 py-2">
          <Icon name="lock-closed" size={14} color="textTertiary" />
          <Text variant="label">{t('myHall.note')}</Text>
          {nextEventDate !== undefined && (
            <Tag
              tone="secondary"
              label={
                nextEventDate === today
                  ? t('myHall.eventToday')
                  : t('myHall.nextEvent', { date: formatDate(parseISO(nextEventDate), language) })
              }
            />
          )}
        </View>
        <IconButton icon="create-outline" label={t('myHall.editNote')} onPress={onEdit} className="-mr-3" />
      </View>
      {rows.map(({ label, value }) => (
        <View key={label} className="flex-row gap-3">
          <Text variant="bodySmall" color="textTertiary" className="max-w-[50%]">
            {label}
          </Text>
          <Text variant="labelSmall" className="flex-1 text-right">
            {value}
          </Text>
        </View>
      ))}
      {note.text !== '' && (
        <Text variant="bodySmall" color="textSecondary" selectable>
          {note.text}
        </Text>
      )}
      {dataUrl !== undefined && (
        <Button
          variant="tonal"
          size="small"
          icon="open-outline"
          label={t('myHall.openDataSite')}
          onPress={() => openURL(dataUrl).catch(() => showToast('error', t('myHall.openDataSiteFailed')))}
          className="mt-1"
        />
      )}
    </Card>
  );
}
