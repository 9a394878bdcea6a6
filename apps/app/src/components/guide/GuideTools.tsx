import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, IconBadge, Text } from '@/components/ui';

const TOOLS = [
  { route: 'Translation', labelKey: 'guide.translate', icon: 'language', tone: 'warning' },
  { route: 'StaffPhrases', labelKey: 'guide.phrases', icon: 'chatbubble-ellipses', tone: 'info' },
  { route: 'HallButtons', labelKey: 'guide.buttons', icon: 'keypad', tone: 'success' },
] as const;

export function GuideTools(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="flex-row gap-3">
      {TOOLS.map(({ route, labelKey, icon, tone }) => (
        <Card
          key={route}
          onPress={() => navigation.navigate(route)}
          className="flex-1 items-center gap-2 px-1 py-3"
        >
          <IconBadge icon={icon} tone={tone} size={40} />
          <Text variant="labelSmall" className="text-center">
            {t(labelKey)}
          </Text>
        </Card>
      ))}
    </View>
  );
}
