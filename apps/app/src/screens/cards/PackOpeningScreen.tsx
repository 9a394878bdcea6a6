import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { PackOpening } from '@/components/cards/pack-opening/PackOpening';
import { Screen } from '@/components/ui';
import { useCardCollection } from '@/hooks/cards/use-card-collection';
import { useLanguage } from '@/hooks/use-language';

export function PackOpeningScreen({ route }: StaticScreenProps<{ ownedPackId: string }>): ReactElement {
  const { ownedPackId } = route.params;
  const language = useLanguage();
  const navigation = useNavigation();
  const unopenedPacks = useCardCollection().data?.unopenedPacks ?? [];
  const nextPack = unopenedPacks.find((pack) => pack.id !== ownedPackId);
  return (
    <Screen hasGlow>
      <PackOpening
        key={ownedPackId}
        ownedPackId={ownedPackId}
        seriesName={unopenedPacks.find((pack) => pack.id === ownedPackId)?.series[language]}
        onNextPack={nextPack && (() => navigation.navigate('PackOpening', { ownedPackId: nextPack.id }))}
        onClose={navigation.goBack}
      />
    </Screen>
  );
}
