import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HallField } from '@/components/halls/HallField';
import { ModelField } from '@/components/models/ModelField';
import { PlayReportCard } from '@/components/posts/PlayReportCard';
import { Button, Card } from '@/components/ui';
import type { Draft } from '@/stores/posts/drafts';
import type { SessionReport } from '@/utils/posts/session-report';
import { SessionReportSheet } from './SessionReportSheet';

type DraftAttachmentFieldsProps = { draft: Draft; onChange: (changes: Partial<Draft>) => void };

/** The fields for the hall, model and play report. Changing or clearing the model removes the play report. */
export function DraftAttachmentFields({ draft, onChange }: DraftAttachmentFieldsProps): ReactElement {
  const { hallId, hallName, modelId, playReport } = draft;
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function attachReport(report: SessionReport): void {
    setIsSheetOpen(false);
    onChange(report);
  }

  return (
    <>
      <Card className="gap-1 px-4 py-1">
        <HallField
          isOptional
          value={hallId === null ? null : { id: hallId, name: hallName ?? '' }}
          onChange={(hall) => onChange({ hallId: hall?.id ?? null, hallName: hall?.name ?? null })}
        />
        <View className="h-px bg-border" />
        <ModelField
          modelId={modelId}
          onSelect={(selection) =>
            onChange({
              modelId: selection.modelId,
              playReport: selection.modelId === modelId ? playReport : null,
            })
          }
          onClear={() => onChange({ modelId: null, playReport: null })}
        />
      </Card>
      {playReport ? (
        <View>
          <PlayReportCard modelId={modelId} report={playReport} />
          <Button
            variant="plain"
            size="small"
            label={t('compose.removeReport')}
            onPress={() => onChange({ playReport: null })}
            className="self-end"
          />
        </View>
      ) : (
        <Button
          variant="secondary"
          size="small"
          icon="stats-chart"
          label={t('compose.attachReport')}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && <SessionReportSheet onSelect={attachReport} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
