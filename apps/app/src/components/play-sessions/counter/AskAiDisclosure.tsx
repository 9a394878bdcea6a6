import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui';
import { useRecords } from '@/hooks/use-records';
import { estimateCollection } from '@/stores/estimates/estimates';

type AskAiDisclosureProps = { isAlwaysShown: boolean };

/** Says what Ask AI sends, until the AI has answered this player once. */
export function AskAiDisclosure({ isAlwaysShown }: AskAiDisclosureProps): ReactElement | null {
  const { t } = useTranslation();
  const hasAiAnswer = useRecords(estimateCollection).some(({ reasons }) => reasons.length > 0);
  if (hasAiAnswer && !isAlwaysShown) return null;
  return (
    <Text variant="caption" color="textTertiary" className="px-4 pt-2 text-center">
      {t('counter.notesDisclosure')}
    </Text>
  );
}
