import type { ReactNode } from 'react';

import { SegmentedControl, type SegmentOption } from '../../components/SegmentedControl';
import type { UnitSystem } from '../../shared/units';

const UNIT_OPTIONS: SegmentOption<UnitSystem>[] = [
  { value: 'inches', label: 'Inches' },
  { value: 'millimeters', label: 'Millimetres' },
];

interface UnitSystemControlProps {
  unitSystem: UnitSystem;
  onUnitSystemChange: (unitSystem: UnitSystem) => void;
}

export function UnitSystemControl({
  unitSystem,
  onUnitSystemChange,
}: UnitSystemControlProps): ReactNode {
  return (
    <SegmentedControl
      label="Units"
      options={UNIT_OPTIONS}
      value={unitSystem}
      onValueChange={onUnitSystemChange}
    />
  );
}
