import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SavedDaysSheet } from '@/components/hall-analysis/SavedDaysSheet';
import { HallPickerSheet } from '@/components/halls/HallPickerSheet';
import { SuggestPrivateHallButton } from '@/components/halls/SuggestPrivateHallButton';
import { Button, Card, ConfirmSheet, Text } from '@/components/ui';
import { useErrorToast } from '@/hooks/use-error-message';
import { listOverlappingDates } from '@/stores/hall-analysis/move-hall-analyses';
import { linkPrivateHall } from '@/stores/my-hall/link-private-hall';
import type { OverlapResolution } from '@/utils/hall-analysis/saved-days';
import type { HallReference } from '@/utils/halls/hall-reference';
import { showToast } from '@/utils/toast';

type Step =
  | { name: 'picker' }
  | { name: 'confirmation' | 'overlap'; listedHall: HallReference; overlappingDates: string[] };

type LinkRequest = { listedHall: HallReference; resolution: OverlapResolution };

type LinkHallCardProps = { privateHall: HallReference };

/** Links a private hall to a listed one, whose page then replaces this screen. */
export function LinkHallCard({ privateHall }: LinkHallCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showError = useErrorToast();
  const [step, setStep] = useState<Step>();
  const closeSheet = (): void => setStep(undefined);
  const { mutate, isPending } = useMutation({
    mutationFn: ({ listedHall, resolution }: LinkRequest) =>
      linkPrivateHall(privateHall, listedHall, resolution),
    onError: (error) => showError(error),
  });

  function selectHall({ id, name }: HallReference): void {
    setStep({
      name: 'confirmation',
      listedHall: { id, name },
      overlappingDates: listOverlappingDates(privateHall.id, id),
    });
  }

  function openListedHall({ id: hallId, name }: HallReference): void {
    showToast('success', t('myHall.linked', { name }));
    navigation.dispatch(StackActions.replace('Hall', { hallId }));
  }

  function linkHall(listedHall: HallReference, resolution: OverlapResolution): void {
    closeSheet();
    mutate({ listedHall, resolution }, { onSuccess: () => openListedHall(listedHall) });
  }

  return (
    <Card className="gap-2 px-4 pb-1 pt-4">
      <Text variant="label">{t('myHall.linkTitle')}</Text>
      <Text variant="bodySmall" color="textSecondary">
        {t('myHall.linkBody')}
      </Text>
      <Button
        variant="tonal"
        icon="link"
        label={t('myHall.link')}
        onPress={() => setStep({ name: 'picker' })}
        isLoading={isPending}
        className="mt-1"
      />
      <SuggestPrivateHallButton hallName={privateHall.name} />
      {step?.name === 'picker' && (
        <HallPickerSheet
          allowsPrivateHall={false}
          initialText={privateHall.name}
          onSelect={selectHall}
          onClose={closeSheet}
        />
      )}
      {step?.name === 'confirmation' && (
        <ConfirmSheet
          variant="primary"
          title={t('myHall.link')}
          message={t('myHall.linkConfirmation', { source: privateHall.name, target: step.listedHall.name })}
          confirmLabel={t('myHall.moveRecords')}
          onConfirm={() =>
            step.overlappingDates.length > 0
              ? setStep({ ...step, name: 'overlap' })
              : linkHall(step.listedHall, 'skip')
          }
          onClose={closeSheet}
        />
      )}
      {step?.name === 'overlap' && (
        <SavedDaysSheet
          dates={step.overlappingDates}
          onSelect={(resolution) => linkHall(step.listedHall, resolution)}
          onClose={closeSheet}
        />
      )}
    </Card>
  );
}
