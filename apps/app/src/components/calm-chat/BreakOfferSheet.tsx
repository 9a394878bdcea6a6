import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet, Button, Card, Stat, Text } from '@/components/ui';
import { dismissBreakOffer, findBreakOffer, type BreakOffer } from '@/stores/calm-chat/loss-limit';
import { formatSignedYen, formatYen } from '@/utils/format-number';
import type { PlaySession } from '@/utils/play-sessions/play-session';

type BreakOfferSheetProps = { session: PlaySession };

/**
 * Offers a break when the daily loss limit is reached. The limit is checked on mount only, so the parent changes
 * `key` to check it again. It is a sheet, not a banner, so that the counter tiles do not move.
 */
export function BreakOfferSheet({ session }: BreakOfferSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [offer, setOffer] = useState<BreakOffer>();
  const checkLossLimit = useEffectEvent(() => findBreakOffer(session).then(setOffer));
  useEffect(() => void checkLossLimit(), []);
  if (!offer) return null;

  const closeSheet = (): void => {
    dismissBreakOffer(offer);
    setOffer(undefined);
  };

  const openBreathing = (): void => {
    closeSheet();
    navigation.navigate('Breathing');
  };

  const openChat = (): void => {
    closeSheet();
    navigation.navigate('CalmChat', { sessionId: session.id });
  };

  const footer = (
    <>
      <Button icon="cafe" label={t('calm.takeBreak')} onPress={openBreathing} />
      <Button variant="secondary" icon="leaf-outline" label={t('calm.openChat')} onPress={openChat} />
    </>
  );

  return (
    <BottomSheet title={t('calm.limitReached')} onClose={closeSheet} footer={footer}>
      <Card tone="warning" className="flex-row flex-wrap gap-3 p-4">
        <Stat
          label={t('calm.dailyTotal')}
          value={formatSignedYen(-offer.lossYen)}
          variant="numberMedium"
          color="error"
          className="grow"
        />
        <Stat
          label={t('calm.yourLimit')}
          value={formatYen(offer.limitYen)}
          variant="numberMedium"
          className="grow"
        />
      </Card>
      <Text color="textSecondary">{t('calm.limitReachedBody')}</Text>
    </BottomSheet>
  );
}
