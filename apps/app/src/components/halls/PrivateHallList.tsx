import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow, SectionTitle } from '@/components/ui';
import { useRecentHalls } from '@/hooks/halls/use-recent-halls';
import { isPrivateHallId, matchesHallName } from '@/utils/halls/hall-reference';

type PrivateHallListProps = { query: string };

export function PrivateHallList({ query }: PrivateHallListProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const halls = useRecentHalls().filter((hall) => isPrivateHallId(hall.id) && matchesHallName(hall, query));
  if (halls.length === 0) return null;
  return (
    <View className="pt-4">
      <SectionTitle title={t('myHall.privateHalls')} />
      {halls.map(({ id, name }) => (
        <ListRow
          key={id}
          icon="lock-closed"
          title={name}
          onPress={() => navigation.navigate('Hall', { hallId: id, hallName: name })}
        />
      ))}
    </View>
  );
}
