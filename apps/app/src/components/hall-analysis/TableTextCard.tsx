import { getStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, IconBadge, Text, TextField } from '@/components/ui';
import { formatNumber } from '@/utils/format-number';
import { showToast } from '@/utils/toast';

/** A native text input lays out all of its text on every change, so a longer paste is only summarised. */
const MAX_EDITABLE_LENGTH = 4000;
const MAX_INPUT_HEIGHT = 168;

type TableTextCardProps = {
  text: string;
  onChangeText: (text: string) => void;
  onAddPage: (text: string) => boolean;
  onClear: () => void;
  onAddRow: () => void;
};

export function TableTextCard({
  text,
  onChangeText,
  onAddPage,
  onClear,
  onAddRow,
}: TableTextCardProps): ReactElement {
  const { t } = useTranslation();

  /** Adds to what is there, because some sites have one page per model. */
  async function pasteText(): Promise<void> {
    const pastedText = await getStringAsync().catch(() => '');
    if (pastedText.trim() === '') showToast('info', t('hallAnalysis.clipboardEmpty'));
    else if (!onAddPage(pastedText)) showToast('info', t('hallAnalysis.nameModelFirst'));
  }

  return (
    <Card>
      {text.length > MAX_EDITABLE_LENGTH ? (
        <View className="flex-row items-center gap-3">
          <IconBadge icon="document-text" tone="secondary" size={40} />
          <View className="flex-1">
            <Text variant="label">{t('hallAnalysis.pastedText')}</Text>
            <Text variant="caption" color="textTertiary">
              {t('hallAnalysis.lineCount', { lineCount: formatNumber(text.split('\n').length) })}
            </Text>
          </View>
          <Button variant="plain" size="small" label={t('hallAnalysis.clear')} onPress={onClear} />
        </View>
      ) : (
        <TextField
          label={t('hallAnalysis.machineData')}
          placeholder={t('hallAnalysis.dataPlaceholder')}
          value={text}
          onChangeText={onChangeText}
          multiline
          autoCapitalize="none"
          autoCorrect={false}
          style={{ maxHeight: MAX_INPUT_HEIGHT }}
        />
      )}
      <View className="flex-row gap-2">
        <Button
          variant="secondary"
          size="small"
          icon="clipboard-outline"
          label={t('hallAnalysis.paste')}
          onPress={pasteText}
          className="grow"
        />
        <Button
          variant="secondary"
          size="small"
          icon="add"
          label={t('hallAnalysis.addRow')}
          onPress={onAddRow}
          className="grow"
        />
      </View>
      {text === '' && (
        <Text variant="caption" color="textTertiary">
          {t('hallAnalysis.dataHint')}
        </Text>
      )}
    </Card>
  );
}
