import type { ComponentType, ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';

import { Chip, ChipGroup } from '../../components/Chip';
import { FieldError } from '../../components/Field';
import { FormDateRow } from '../../components/form/FormDateRow';
import { FormDecimalField } from '../../components/form/FormDecimalField';
import { ScrollTarget } from '../../components/form/FormPage';
import { Section } from '../../components/Section';
import type { DatePickerProps } from '../../shared/services/DatePicker';
import { toggleElement } from '../../shared/toggleElement';
import type { MillingFormOutput, MillingFormValues } from './millingForm';
import type { Stone } from './stone';
import { filterStonesByName, sortStonesByName } from './stoneNames';

interface StonesFieldProps {
  control: Control<MillingFormValues, unknown, MillingFormOutput>;
  stones: readonly Stone[];
}

function StonesField({ control, stones }: StonesFieldProps): ReactNode {
  const {
    field: { ref, value: stoneIds, onChange },
    fieldState: { error },
  } = useController({ control, name: 'stoneIds' });

  return (
    <ScrollTarget ref={ref}>
      <Section
        title="Stones that ran"
        footer="Choose both stones of a pair. Each gets the full hours."
      >
        <ChipGroup>
          {sortStonesByName(stones).map(({ id, name, role }) => (
            <Chip
              key={id}
              label={filterStonesByName(stones, name).length > 1 ? `${name} (${role})` : name}
              isChecked={stoneIds.includes(id)}
              onPress={() => onChange(toggleElement(stoneIds, id))}
            />
          ))}
        </ChipGroup>
        {error?.message !== undefined && <FieldError message={error.message} />}
      </Section>
    </ScrollTarget>
  );
}

interface MillingFieldsProps extends StonesFieldProps {
  DatePicker: ComponentType<DatePickerProps>;
}

export function MillingFields({ control, stones, DatePicker }: MillingFieldsProps): ReactNode {
  return (
    <>
      <FormDateRow control={control} name="date" DatePicker={DatePicker}>
        <FormDecimalField control={control} name="hours" label="Hours run" unit="hours" />
      </FormDateRow>
      <StonesField control={control} stones={stones} />
    </>
  );
}
