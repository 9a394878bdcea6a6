import { getStringAsync } from 'expo-clipboard';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TextFileSheet } from '@/components/sharing/TextFileSheet';
import { Button, Card, Text, TextField } from '@/components/ui';
import type { HallTableInput } from '@/hooks/hall-analysis/use-hall-table-input';
import { MAX_TABLE_MEGABYTES } from '@/utils/hall-analysis/table/parse-hall-table';
import { showToast } from '@/utils/toast';
import { TableCorrectionFields } from './TableCorrectionFields';

const MAX_INPUT_HEIGHT = 168;

type TableTextCardProps = { input: HallTableInput; onAddRow: () => void };

export function TableTextCard({ input, onAddRow }: TableTextCardProps): ReactElement {
  const { t } = useTranslation();
  const [isFileSheetOpen, setIsFileSheetOpen] = useState(false);
  const { text, table, corrections } = input.typed;

  async function pasteText(): Promise<void> {
    const pastedText = await getStringAsync().catch(() => '');
    if (pastedText.trim() === '') showToast('info', t('hallInput.clipboardEmpty'));
    else input.addPaste(pastedText);
  }

  const actions = [
    { icon: 'clipboard-outline', label: t('hallInput.paste'), onPress: pasteText },
    { icon: 'document-outline', label: t('hallInput.openFile'), onPress: () => setIsFileSheetOpen(true) },
    { icon: 'add', label: t('hallInput.addRow'), onPress: onAddRow },
  ] as const;
  return (
    <Card>
      <TextField
        label={t('hallAnalysis.machineData')}
        placeholder={t('hallInput.dataPlaceholder')}
        value={text}
        onChangeText={input.changeText}
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        style={{ maxHeight: MAX_INPUT_HEIGHT }}
      />
      {text !== '' && (
        <TableCorrectionFields table={table} corrections={corrections} onCorrect={input.correctText} />
      )}
      <View className="flex-row flex-wrap gap-2">
        {actions.map((action) => (
          <Button key={action.icon} variant="secondary" size="small" className="grow" {...action} />
        ))}
      </View>
      <Text variant="caption" color="textTertiary">
        {t(input.isEmpty ? 'hallInput.dataHint' : 'hallInput.pastesAddUp')}
      </Text>
      {isFileSheetOpen && (
        <TextFileSheet
          maxMegabytes={MAX_TABLE_MEGABYTES}
          onRead={input.addPaste}
          onClose={() => setIsFileSheetOpen(false)}
        />
      )}
    </Card>
  );
}
