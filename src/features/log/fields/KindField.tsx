import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { Section } from '../../../components/Section';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { KIND_LABELS } from '../entryText';
import { logEntrySchema } from '../logEntry';
import type { LogFormControl } from '../logForm';

const KIND_OPTIONS = logEntrySchema.shape.kind.options.map((value) => ({
  value,
  label: KIND_LABELS[value],
}));

export function KindField({ control }: { control: LogFormControl }): ReactNode {
  const { field } = useController({ control, name: 'kind' });

  return (
    <Section title="Kind">
      <SegmentedControl
        label="Kind"
        options={KIND_OPTIONS}
        value={field.value}
        onValueChange={field.onChange}
      />
    </Section>
  );
}
