import type { Counter } from '@rokuscope/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';
import type { ChangeSession } from '@/hooks/play-sessions/use-undoable-changes';
import { addCustomCounter, MAX_CUSTOM_COUNTERS } from '@/utils/play-sessions/custom-counters';
import { isCustomKey } from '@/utils/play-sessions/entries/session-entry';
import { CustomCounterSheet } from './CustomCounterSheet';

type CustomCounterButtonProps = { counters: Counter[]; onChange: ChangeSession };

export function CustomCounterButton({ counters, onChange }: CustomCounterButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (counters.filter(({ key }) => isCustomKey(key)).length >= MAX_CUSTOM_COUNTERS) return null;
  return (
    <>
      <Button
        variant="plain"
        size="small"
        icon="add"
        label={t('counter.addCustom')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <CustomCounterSheet
          counters={counters}
          onSubmit={(name) => onChange((session) => addCustomCounter(session, name))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
