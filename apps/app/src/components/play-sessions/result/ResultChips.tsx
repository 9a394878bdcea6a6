import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { HallPickerSheet } from '@/components/halls/HallPickerSheet';
import { ModelPickerSheet } from '@/components/models/ModelPickerSheet';
import { Chip } from '@/components/ui';
import { useRecentHalls } from '@/hooks/halls/use-recent-halls';
import { useRecentMachines } from '@/hooks/play-sessions/use-play-sessions';
import { useShortMachineName } from '@/hooks/play-sessions/use-session-labels';
import { NO_MACHINE } from '@/utils/balance/result-session';
import type { HallReference } from '@/utils/halls/hall-reference';
import { getHallReference } from '@/utils/play-sessions/get-hall-reference';
import type { MachineSelection, PlaySession } from '@/utils/play-sessions/play-session';
import { hasStartTime } from '@/utils/play-sessions/session-times';
import { DetailsSheet } from '../DetailsSheet';

const RECENT_CHIP_COUNT = 3;

/** Returns the most recent items, led by `selected` when it is not among them. */
function listChoices<Item>(
  recentItems: Item[],
  selected: Item | null,
  isSelected: (item: Item) => boolean,
): Item[] {
  const choices = recentItems.slice(0, RECENT_CHIP_COUNT);
  return selected && !choices.some(isSelected) ? [selected, ...choices] : choices;
}

function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-mx-4"
      contentContainerClassName="gap-1.5 px-4"
    >
      {children}
    </ScrollView>
  );
}

type MachineChipProps = { machine: MachineSelection; isSelected: boolean; onPress: () => void };

function MachineChip({ machine, ...props }: MachineChipProps): ReactElement {
  return <Chip label={useShortMachineName(machine)} {...props} />;
}

type ResultChipsProps = { result: PlaySession; onChange: (fields: Partial<PlaySession>) => void };

/** Selects a result's optional hall, machine and details. Pressing the selected hall or machine clears it. */
export function ResultChips({ result, onChange }: ResultChipsProps): ReactElement {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'hall' | 'machine' | 'details'>();
  const closeSheet = (): void => setOpenSheet(undefined);

  const isSelectedHall = ({ id }: HallReference): boolean => id === result.hallId;
  const isSelectedMachine = ({ modelName, machineKind }: MachineSelection): boolean =>
    modelName === result.modelName && machineKind === result.machineKind;
  const halls = listChoices(useRecentHalls(), getHallReference(result), isSelectedHall);
  const machines = listChoices(useRecentMachines(), result.modelName ? result : null, isSelectedMachine);

  function selectHall(hall: HallReference | null): void {
    closeSheet();
    onChange({ hallId: hall?.id ?? null, hallName: hall?.name ?? null });
  }

  return (
    <>
      <ChipRow>
        <Chip icon="location-outline" label={t('halls.hall')} onPress={() => setOpenSheet('hall')} />
        {halls.map((hall) => (
          <Chip
            key={hall.id}
            label={hall.name}
            isSelected={isSelectedHall(hall)}
            onPress={() => selectHall(isSelectedHall(hall) ? null : hall)}
          />
        ))}
      </ChipRow>
      <ChipRow>
        <Chip icon="search" label={t('balance.machine')} onPress={() => setOpenSheet('machine')} />
        {machines.map((machine) => (
          <MachineChip
            key={`${machine.machineKind}:${machine.modelId ?? machine.modelName}`}
            machine={machine}
            isSelected={isSelectedMachine(machine)}
            onPress={() => onChange(isSelectedMachine(machine) ? NO_MACHINE : machine)}
          />
        ))}
      </ChipRow>
      <ChipRow>
        <Chip
          icon="pricetag-outline"
          label={t('playSessions.details')}
          isSelected={hasStartTime(result) || Boolean(result.memo || result.tags?.length)}
          onPress={() => setOpenSheet('details')}
        />
      </ChipRow>
      {openSheet === 'hall' && (
        <HallPickerSheet
          allowsPrivateHall
          onClear={result.hallId === null ? undefined : () => selectHall(null)}
          onSelect={selectHall}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'machine' && (
        <ModelPickerSheet allowsUnlisted onSelect={onChange} onClose={closeSheet} />
      )}
      {openSheet === 'details' && <DetailsSheet session={result} onSave={onChange} onClose={closeSheet} />}
    </>
  );
}
