import { parseNumber } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, KeypadField, KeypadSheet, Text, type NumberFormValues } from '@/components/ui';
import { useCatalogBorder } from '@/hooks/play-sessions/use-border';
import type { PlaySession } from '@/utils/play-sessions/play-session';

const MAX_BORDER = 999;

type BorderSheetProps = {
  session: PlaySession;
  /** Undefined restores the catalogue's border. */
  onSave: (borderSpinRate: number | undefined) => void;
  onClose: () => void;
};

export function BorderSheet({ session, onSave, onClose }: BorderSheetProps): ReactElement {
  const { t } = useTranslation();
  const catalogBorder = useCatalogBorder(session);
  const form = useForm<NumberFormValues>({ defaultValues: { border: String(session.borderSpinRate ?? '') } });
  const { isDirty } = useFormState({ control: form.control });

  function saveBorder({ border }: NumberFormValues): void {
    onSave(parseNumber(border) ?? undefined);
    onClose();
  }

  return (
    <KeypadSheet
      form={form}
      initialField={{ name: 'border', isDecimal: true }}
      title={t('pachinko.border')}
      onClose={onClose}
      hasUnsavedInput={isDirty}
      footer={<Button label={t('common.save')} onPress={form.handleSubmit(saveBorder)} />}
    >
      <KeypadField
        control={form.control}
        name="border"
        label={t('pachinko.borderField')}
        placeholder={catalogBorder?.toFixed(1)}
        min={1}
        max={MAX_BORDER}
        isDecimal
        isOptional
      />
      <Text variant="bodySmall" color="textSecondary">
        {t('pachinko.borderBody')}
      </Text>
    </KeypadSheet>
  );
}
