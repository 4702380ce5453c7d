import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { FormTextField } from '../../../components/form/FormTextField';
import { IconButton } from '../../../components/IconButton';
import { TextButton } from '../../../components/TextButton';
import { useIsLargeText } from '../../../shared/theme/layout';
import { useUnitSystem } from '../../../shared/useUnitSystem';
import type { Stone } from '../../stones/stone';
import { resolveStoneId } from '../../stones/stoneNames';
import { StonePickerSheet } from '../../stones/StonePickerSheet';
import { formatStoneDetails } from '../../stones/stoneText';
import type { LogForm } from '../logForm';
import { useSheet } from './useSheet';

export function selectStone(form: LogForm, stone: Stone): void {
  form.setValue('stoneId', stone.id, { shouldDirty: true });
  form.setValue('stoneName', stone.name, { shouldDirty: true, shouldValidate: true });
}

interface StoneFieldProps {
  form: LogForm;
  stones: readonly Stone[];
  /** initialName is the typed name, or empty if that is the name of the linked stone. */
  onNewStonePress: (initialName: string) => void;
}

/** The stone's name. Picking a saved stone, or typing its name, links the entry to it. */
export function StoneField({ form, stones, onNewStonePress }: StoneFieldProps): ReactNode {
  const isLargeText = useIsLargeText();
  const unitSystem = useUnitSystem();
  const { field: stoneId } = useController({ control: form.control, name: 'stoneId' });
  const { isSheetOpen, openSheet, closeSheet } = useSheet();
  const linkedStone = stones.find(({ id }) => id === stoneId.value);

  return (
    <>
      <FormTextField
        control={form.control}
        name="stoneName"
        label="Stone"
        placeholder="Name of the stone"
        hint={linkedStone && formatStoneDetails(linkedStone, unitSystem)}
        enterKeyHint="done"
        trailing={
          isLargeText ? (
            <IconButton label="Saved stones" icon="format-list-bulleted" onPress={openSheet} />
          ) : (
            <TextButton label="Saved stones" onPress={openSheet} />
          )
        }
        onChangeText={(name) => stoneId.onChange(resolveStoneId(stones, name, stoneId.value))}
      />
      {isSheetOpen && (
        <StonePickerSheet
          stones={stones}
          selectedId={stoneId.value}
          onStonePress={(stone) => {
            closeSheet();
            selectStone(form, stone);
          }}
          onNewStonePress={() => {
            closeSheet();
            onNewStonePress(linkedStone ? '' : form.getValues('stoneName'));
          }}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
