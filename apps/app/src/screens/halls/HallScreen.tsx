import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { isPrivateHallId } from '@/utils/halls/hall-reference';
import { ListedHallScreen } from './ListedHallScreen';
import { PrivateHallScreen } from './PrivateHallScreen';

/** Only a private hall needs `hallName`. */
export function HallScreen({
  route,
}: StaticScreenProps<{ hallId: string; hallName?: string }>): ReactElement {
  const { hallId, hallName } = route.params;
  return isPrivateHallId(hallId) && hallName ? (
    <PrivateHallScreen hall={{ id: hallId, name: hallName }} />
  ) : (
    <ListedHallScreen hallId={hallId} />
  );
}
