import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, OptionSheet } from '@/components/ui';
import { useDevice } from '@/hooks/settings/use-device';
import { START_TABS, updateDevice } from '@/stores/settings/device';

export function StartTabRow(): ReactElement {
  const { t } = useTranslation();
  const { startTab } = useDevice();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="home"
        tone="primary"
        title={t('more.startTab')}
        description={t(`onboarding.${startTab}Title`)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('more.startTab')}
          options={START_TABS.map((value) => ({ value, label: t(`onboarding.${value}Title`) }))}
          value={startTab}
          onSelect={(value) => updateDevice({ startTab: value })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
