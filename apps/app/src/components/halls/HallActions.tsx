import { useNavigation } from '@react-navigation/native';
import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, IconBadge, Text } from '@/components/ui';
import type { HallReference } from '@/utils/halls/hall-reference';
import { showToast } from '@/utils/toast';

type HallActionsProps = {
  hall: HallReference;
  /** Undefined for a private hall, which has no position. */
  directionsUrl?: string;
};

export function HallActions({ hall, directionsUrl }: HallActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const params = { hallId: hall.id, hallName: hall.name };

  const openDirections = directionsUrl
    ? () => openURL(directionsUrl).catch(() => showToast('error', t('halls.directionsFailed')))
    : undefined;

  const actions = [
    { icon: 'navigate', tone: 'info', label: t('halls.directions'), onPress: openDirections },
    {
      icon: 'play',
      tone: 'primary',
      label: t('halls.startSession'),
      onPress: () => navigation.navigate('PlaySessionSetup', params),
    },
    {
      icon: 'analytics',
      tone: 'secondary',
      label: t('halls.analyzeData'),
      onPress: () => navigation.navigate('HallAnalysisInput', params),
    },
  ] as const;

  return (
    <View className="flex-row gap-2">
      {actions
        .filter(({ onPress }) => onPress)
        .map(({ icon, tone, label, onPress }) => (
          <Card key={icon} onPress={onPress} className="flex-1 items-center gap-1.5 px-1 py-3">
            <IconBadge icon={icon} tone={tone} size={36} />
            <Text variant="labelSmall" className="text-center">
              {label}
            </Text>
          </Card>
        ))}
    </View>
  );
}
