import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Card, IconBadge, Text } from '@/components/ui';

/** Below this width, in points at 100% text, the longest label does not fit in one of four columns. */
const MIN_SINGLE_ROW_WIDTH = 360;

const SHORTCUTS = [
  { route: 'SeatComparison', labelKey: 'seats.title', icon: 'podium-outline', tone: 'primary' },
  {
    route: 'HallAnalyses',
    labelKey: 'playSessions.hallAnalysisShortcut',
    icon: 'analytics-outline',
    tone: 'secondary',
  },
  { route: 'Balance', labelKey: 'balance.title', icon: 'wallet-outline', tone: 'success' },
  { route: 'Models', labelKey: 'models.title', icon: 'book-outline', tone: 'info' },
] as const;

export function HomeShortcuts(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const isSingleRow = width / fontScale >= MIN_SINGLE_ROW_WIDTH;
  return (
    <View className="flex-row flex-wrap gap-2">
      {SHORTCUTS.map(({ route, labelKey, icon, tone }) => (
        <Card
          key={route}
          aria-label={t(labelKey)}
          onPress={() => navigation.navigate(route)}
          className={
            isSingleRow
              ? 'flex-1 items-center gap-1.5 px-0.5 py-3'
              : 'grow basis-2/5 flex-row items-center gap-2 p-2'
          }
        >
          <IconBadge icon={icon} tone={tone} size={36} />
          <Text variant="labelTiny" className={isSingleRow ? 'text-center' : 'flex-1'}>
            {t(labelKey)}
          </Text>
        </Card>
      ))}
    </View>
  );
}
