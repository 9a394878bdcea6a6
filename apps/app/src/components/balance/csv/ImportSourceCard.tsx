import { getStringAsync } from 'expo-clipboard';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextFileSheet } from '@/components/sharing/TextFileSheet';
import { Button, Card, IconBadge, Text } from '@/components/ui';
import { MAX_BALANCE_MEGABYTES } from '@/utils/balance/csv/parse-balance-table';
import { showToast } from '@/utils/toast';

export type ImportSource = { name: string; text: string };

type ImportSourceCardProps = { onRead: (source: ImportSource) => void };

export function ImportSourceCard({ onRead }: ImportSourceCardProps): ReactElement {
  const { t } = useTranslation();
  const [isPickingFile, setIsPickingFile] = useState(false);

  async function pasteText(): Promise<void> {
    const text = await getStringAsync().catch(() => '');
    if (text.trim() === '') showToast('info', t('balanceCsv.clipboardEmpty'));
    else onRead({ name: t('balanceCsv.pastedText'), text });
  }

  return (
    <Card>
      <IconBadge icon="download" tone="secondary" />
      <Text role="heading" variant="heading">
        {t('balanceCsv.sourceTitle')}
      </Text>
      <Text variant="bodySmall" color="textSecondary">
        {t('balanceCsv.sourceBody')}
      </Text>
      <Button
        icon="folder-open-outline"
        label={t('balanceCsv.chooseFile')}
        onPress={() => setIsPickingFile(true)}
      />
      <Button
        variant="secondary"
        icon="clipboard-outline"
        label={t('balanceCsv.paste')}
        onPress={pasteText}
      />
      {isPickingFile && (
        <TextFileSheet
          maxMegabytes={MAX_BALANCE_MEGABYTES}
          sourceNames={{ 'utf-8': t('balanceCsv.utf8Sources'), shift_jis: t('balanceCsv.shiftJisSources') }}
          onRead={(text, name) => onRead({ name, text })}
          onClose={() => setIsPickingFile(false)}
        />
      )}
    </Card>
  );
}
