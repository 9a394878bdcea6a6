import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { OwnedPack } from '@/api/generated/client';
import { Button } from '@/components/ui';
import { useAccount } from '@/hooks/account/use-account';
import { useIsOnline } from '@/hooks/use-is-online';
import { useLanguage } from '@/hooks/use-language';
import { PackBanner } from './PackBanner';

type PackInventoryProps = { unopenedPacks: OwnedPack[] };

/** Shows the oldest unopened pack. Without one, it prompts a guest to sign in and a member to find a hall. */
export function PackInventory({ unopenedPacks }: PackInventoryProps): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const language = useLanguage();
  const isOnline = useIsOnline();
  const navigation = useNavigation();

  if (!user) {
    return (
      <PackBanner caption={t('cards.limited')} title={t('cards.guestTitle')}>
        <Button size="small" label={t('account.signIn')} onPress={() => navigation.navigate('SignIn')} />
      </PackBanner>
    );
  }

  const caption = t('cards.unopened', { count: unopenedPacks.length });
  if (unopenedPacks.length === 0) {
    return (
      <PackBanner caption={caption} title={t('cards.noPacks')}>
        <Button
          size="small"
          variant="secondary"
          icon="location-outline"
          label={t('cards.findHall')}
          onPress={() => navigation.navigate('Home', { screen: 'Halls' })}
        />
      </PackBanner>
    );
  }

  const [pack] = unopenedPacks;
  return (
    <PackBanner caption={caption} title={pack.series[language]}>
      <Button
        size="small"
        label={t('cards.open')}
        isDisabled={!isOnline}
        onPress={() => navigation.navigate('PackOpening', { ownedPackId: pack.id })}
      />
    </PackBanner>
  );
}
