import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { Chip, ChipGroup } from '../../../components/Chip';
import { Section } from '../../../components/Section';
import { toggleElement } from '../../../shared/toggleElement';
import type { LogFormControl } from '../logForm';

const TOOL_NAMES = [
  'Mill bill',
  'Thrift',
  'Paint staff',
  'Mill pick',
  'Furrow strips',
  'Proof staff',
  'Bush hammer',
  'Angle grinder',
];

export function ToolsField({ control }: { control: LogFormControl }): ReactNode {
  const { field } = useController({ control, name: 'tools' });
  // A stored entry can name other tools. They stay listed after they are unchecked.
  const [toolNames] = useState(() => [...new Set([...TOOL_NAMES, ...field.value])]);

  return (
    <Section title="Tools used">
      <ChipGroup>
        {toolNames.map((name) => (
          <Chip
            key={name}
            label={name}
            isChecked={field.value.includes(name)}
            onPress={() => field.onChange(toggleElement(field.value, name))}
          />
        ))}
      </ChipGroup>
    </Section>
  );
}
