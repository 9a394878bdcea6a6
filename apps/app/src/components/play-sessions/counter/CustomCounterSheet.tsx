import { countCharacters, type Counter } from '@rokuscope/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet, Button, Text, TextField } from '@/components/ui';
import { useLanguage } from '@/hooks/use-language';
import { getCounterLabel } from '@/utils/play-sessions/count-labels';
import { MAX_COUNTER_NAME_LENGTH } from '@/utils/play-sessions/custom-counters';

type CustomCounterSheetProps = { counters: Counter[]; onSubmit: (name: string) => void; onClose: () => void };

export function CustomCounterSheet({ counters, onSubmit, onClose }: CustomCounterSheetProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [text, setText] = useState('');
  const name = text.trim();

  function findError(): string | undefined {
    const length = countCharacters(name);
    if (length > MAX_COUNTER_NAME_LENGTH)
      return t('common.textTooLong', { max: MAX_COUNTER_NAME_LENGTH, length });
    const isDuplicate = counters.some((counter) => getCounterLabel(counter, language) === name);
    return isDuplicate ? t('counter.customNameTaken') : undefined;
  }

  function submitName(): void {
    onClose();
    onSubmit(name);
  }

  const error = findError();
  return (
    <BottomSheet
      title={t('counter.addCustom')}
      hasUnsavedInput={name !== ''}
      onClose={onClose}
      footer={
        <Button
          label={t('common.save')}
          isDisabled={name === '' || error !== undefined}
          onPress={submitName}
        />
      }
    >
      <TextField
        label={t('counter.customName')}
        placeholder={t('counter.customNamePlaceholder')}
        value={text}
        onChangeText={setText}
        error={error}
      />
      <Text variant="caption" color="textTertiary">
        {t('counter.customHint')}
      </Text>
    </BottomSheet>
  );
}
