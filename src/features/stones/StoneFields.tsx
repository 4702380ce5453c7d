import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';

import { ListCard } from '../../components/Card';
import { FormDecimalField } from '../../components/form/FormDecimalField';
import { FormTextField } from '../../components/form/FormTextField';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useUnitSystem } from '../../shared/useUnitSystem';
import { StoneTypePicker } from '../dress/StoneTypePicker';
import { stoneSchema, type Stone } from './stone';
import type { StoneFormOutput, StoneFormValues } from './stoneForm';
import { ROLE_LABELS } from './stoneText';

const ROLE_OPTIONS = stoneSchema.shape.role.options.map((value) => ({
  value,
  label: ROLE_LABELS[value],
}));

const ROLE_DESCRIPTIONS: Record<Stone['role'], string> = {
  bed: 'The lower stone, which stays still.',
  runner: 'The upper stone, which turns.',
};

interface StoneFieldsProps {
  control: Control<StoneFormValues, unknown, StoneFormOutput>;
}

export function StoneFields({ control }: StoneFieldsProps): ReactNode {
  const unitSystem = useUnitSystem();
  const { field: role } = useController({ control, name: 'role' });
  const { field: stoneType } = useController({ control, name: 'stoneType' });

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="Such as “Wheat runner”"
        enterKeyHint="done"
      />
      <Section title="Role" footer={ROLE_DESCRIPTIONS[role.value]}>
        <SegmentedControl
          label="Role"
          options={ROLE_OPTIONS}
          value={role.value}
          onValueChange={role.onChange}
        />
      </Section>
      <Section title="Type">
        <ListCard>
          <StoneTypePicker stoneType={stoneType.value} onStoneTypeChange={stoneType.onChange} />
        </ListCard>
      </Section>
      <FormDecimalField
        control={control}
        name="diameterText"
        label="Diameter"
        unit={unitSystem === 'inches' ? 'in' : 'mm'}
        hint="Across the face, from rim to rim."
      />
    </>
  );
}
