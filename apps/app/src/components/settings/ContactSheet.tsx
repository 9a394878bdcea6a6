import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet, Button, QueryPlaceholder, Skeleton, Text } from '@/components/ui';
import { APP_NAME, APP_VERSION } from '@/constants/brand';
import { useContact } from '@/hooks/settings/use-contact';
import { showToast } from '@/utils/toast';

type ContactDetailsProps = { email: string };

function ContactDetails({ email }: ContactDetailsProps): ReactElement {
  const { t } = useTranslation();

  function openMailApp(): void {
    const subject = encodeURIComponent(`${APP_NAME} ${APP_VERSION}`);
    openURL(`mailto:${email}?subject=${subject}`).catch(() => showToast('error', t('more.noMailApp')));
  }

  async function copyAddress(): Promise<void> {
    if (await setStringAsync(email)) showToast('success', t('more.addressCopied'));
  }

  return (
    <>
      <Text color="textSecondary">{t('more.contactBody')}</Text>
      <Text selectable variant="number" className="py-2 text-center">
        {email}
      </Text>
      <Button icon="mail" label={t('more.writeEmail')} onPress={openMailApp} />
      <Button variant="secondary" icon="copy-outline" label={t('more.copyAddress')} onPress={copyAddress} />
    </>
  );
}

type ContactSheetProps = { onClose: () => void };

export function ContactSheet({ onClose }: ContactSheetProps): ReactElement {
  const { t } = useTranslation();
  const contact = useContact();
  return (
    <BottomSheet title={t('more.contact')} onClose={onClose}>
      {contact.data ? (
        <ContactDetails email={contact.data.email} />
      ) : (
        <QueryPlaceholder queries={[contact]}>
          <Skeleton className="h-56" />
        </QueryPlaceholder>
      )}
    </BottomSheet>
  );
}
