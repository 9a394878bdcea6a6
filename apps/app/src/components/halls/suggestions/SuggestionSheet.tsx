import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Hall, HallChange } from '@/api/generated/client';
import { BottomSheet, Button } from '@/components/ui';
import { useHallSuggestion } from '@/hooks/halls/suggestions/use-hall-suggestion';
import { ReviewNote } from './ReviewNote';
import { SendError } from './SendError';
import { SuggestionSent } from './SuggestionSent';

export type HallSheetProps = { hall: Hall; onClose: () => void };

type SuggestionSheetProps = {
  title: string;
  submitLabel?: string;
  hasUnsavedInput?: boolean;
  isPreparing?: boolean;
  /** Calls `sendChange` if the input is valid. */
  onSubmit: (sendChange: (change: HallChange) => void) => void;
  onClose: () => void;
  children: ReactNode;
};

/** Shows a confirmation once sent, and keeps the input when sending fails. */
export function SuggestionSheet({
  title,
  submitLabel,
  hasUnsavedInput,
  isPreparing = false,
  onSubmit,
  onClose,
  children,
}: SuggestionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending, isSuccess, error } = useHallSuggestion();

  if (isSuccess) {
    return (
      <BottomSheet title={title} onClose={onClose}>
        <SuggestionSent onClose={onClose} />
      </BottomSheet>
    );
  }
  const footer = (
    <>
      <SendError error={error} />
      <Button
        label={submitLabel ?? t('hallSuggestions.send')}
        onPress={() => onSubmit(mutate)}
        isLoading={isPreparing || isPending}
      />
    </>
  );
  return (
    <BottomSheet title={title} onClose={onClose} hasUnsavedInput={hasUnsavedInput} footer={footer}>
      {children}
      <ReviewNote />
    </BottomSheet>
  );
}
