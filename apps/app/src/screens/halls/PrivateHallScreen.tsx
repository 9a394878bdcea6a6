import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HallActions } from '@/components/halls/HallActions';
import { LinkHallCard } from '@/components/my-hall/LinkHallCard';
import { MyHallSection } from '@/components/my-hall/MyHallSection';
import { Screen, ScreenHeader, ScreenScrollView } from '@/components/ui';
import type { HallReference } from '@/utils/halls/hall-reference';

type PrivateHallScreenProps = { hall: HallReference };

export function PrivateHallScreen({ hall }: PrivateHallScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen hasGlow>
      <ScreenHeader title={hall.name} subtitle={t('halls.privateHall')} />
      <ScreenScrollView>
        <MyHallSection hall={hall} />
        <HallActions hall={hall} />
        <LinkHallCard privateHall={hall} />
      </ScreenScrollView>
    </Screen>
  );
}
