import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BottomSheet, ConfirmSheet, IconButton, ListRow, ScreenHeader } from '@/components/ui';
import { clearCalmMessages } from '@/stores/calm-chat/calm-messages';
import { HelpLinesButton } from './HelpLinesButton';
import { LossLimitRow } from './LossLimitRow';
import { LossLimitSheet } from './LossLimitSheet';

type CalmChatHeaderProps = { hasMessages: boolean };

export function CalmChatHeader({ hasMessages }: CalmChatHeaderProps): ReactElement {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<'menu' | 'lossLimit' | 'clear'>();
  const closeSheet = (): void => setSheet(undefined);

  function clearHistory(): void {
    clearCalmMessages();
    closeSheet();
  }

  const actions = (
    <>
      <HelpLinesButton />
      <IconButton icon="ellipsis-horizontal" label={t('common.menu')} onPress={() => setSheet('menu')} />
    </>
  );

  return (
    <>
      <ScreenHeader title={t('calm.title')} actions={actions} />
      {sheet === 'menu' && (
        <BottomSheet title={t('calm.title')} onClose={closeSheet}>
          <View>
            <LossLimitRow onPress={() => setSheet('lossLimit')} />
            <ListRow
              icon="trash"
              tone="error"
              title={t('calm.clearHistory')}
              description={t('calm.historyLocation')}
              isDisabled={!hasMessages}
              onPress={() => setSheet('clear')}
            />
          </View>
        </BottomSheet>
      )}
      {sheet === 'lossLimit' && <LossLimitSheet onClose={closeSheet} />}
      {sheet === 'clear' && (
        <ConfirmSheet
          title={t('calm.clearTitle')}
          message={t('calm.clearBody')}
          confirmLabel={t('common.delete')}
          onConfirm={clearHistory}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
