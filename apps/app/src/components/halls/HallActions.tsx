import { useNavigation } from '@react-navigation/native';
import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Hall } from '@/api/generated/client';
import { Card, IconBadge, Text } from '@/components/ui';
import { getDirectionsUrl } from '@/utils/halls/directions-url';
import { showToast } from '@/utils/toast';

type HallActionsProps = { hall: Hall };

export function HallActions({ hall }: HallActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const params = { hallId: hall.id, hallName: hall.name };

  function openDirections(): void {
    openURL(getDirectionsUrl(hall)).catch(() => showToast('error', t('halls.directionsFailed')));
  }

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
      {actions.map(({ icon, tone, label, onPress }) => (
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
