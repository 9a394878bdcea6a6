import { getAllowedSettings, getSettingHints, type SlotModel } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, EmptyState, OptionRow, Text } from '@/components/ui';
import { useLanguage } from '@/hooks/use-language';
import { getCatalogLabel } from '@/i18n/catalog-labels';
import { updatePlaySession } from '@/stores/play-sessions/play-sessions';
import { formatSettings } from '@/utils/estimates/describe-reasons';
import type { PlaySession } from '@/utils/play-sessions/play-session';

type HintsPanelProps = { session: PlaySession; model: SlotModel };

export function HintsPanel({ session, model }: HintsPanelProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  if (getSettingHints(model).length === 0) {
    return (
      <EmptyState
        icon="trophy-outline"
        title={t('counter.noHintsTitle')}
        message={t('counter.noHintsBody')}
      />
    );
  }
  return (
    <Card className="px-4 pb-1 pt-3">
      <Text variant="bodySmall" color="textSecondary">
        {t('counter.hintsIntro')}
      </Text>
      {getSettingHints(model).map((hint) => {
        const isSelected = session.settingHintIds.includes(hint.id);
        const toggledIds = isSelected
          ? session.settingHintIds.filter((id) => id !== hint.id)
          : [...session.settingHintIds, hint.id];
        const isContradictory = !isSelected && getAllowedSettings(model, toggledIds).length === 0;
        return (
          <OptionRow
            key={hint.id}
            role="checkbox"
            title={getCatalogLabel(hint, language)}
            description={
              isContradictory
                ? t('counter.hintContradicts')
                : t('counter.hintSettings', { settings: formatSettings(model, hint.allowedSettings) })
            }
            isSelected={isSelected}
            isDisabled={isContradictory}
            onPress={() => updatePlaySession(session.id, { settingHintIds: toggledIds })}
          />
        );
      })}
    </Card>
  );
}
