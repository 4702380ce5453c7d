import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/Card';
import { Columns } from '../../../components/Columns';
import { IconDisc } from '../../../components/IconDisc';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { Sheet } from '../../../components/Sheet';
import { formatLength } from '../../../shared/units';
import { useUnitSystem } from '../../../shared/useUnitSystem';
import type { DesignParams } from '../../dress/designParams';
import { formatPattern, formatStone } from '../../dress/designText';
import { StoneThumbnail } from '../../dress/StoneThumbnail';
import type { LogFormControl } from '../logForm';
import { ROW_IMAGE_SIZE } from '../RecordRow';
import { useSheet } from './useSheet';

interface DesignFieldProps {
  control: LogFormControl;
  designs: readonly { id: string; name: string; params: DesignParams }[];
  onOpenPress: (params: DesignParams) => void;
}

export function DesignField({ control, designs, onOpenPress }: DesignFieldProps): ReactNode {
  const unitSystem = useUnitSystem();
  const { field } = useController({ control, name: 'params' });
  const { isSheetOpen, openSheet, closeSheet } = useSheet();
  const params = field.value;

  function changeDesign(newParams: DesignParams | null): void {
    closeSheet();
    field.onChange(newParams);
  }

  return (
    <>
      {params ? (
        <ListRow
          title={formatPattern(params)}
          subtitle={`${formatStone(params, unitSystem)} · ${formatLength(params.draftIn, unitSystem)} draft`}
          leading={<StoneThumbnail params={params} size={ROW_IMAGE_SIZE} />}
          onPress={openSheet}
        />
      ) : (
        <ListRow
          title="Add a design"
          titleVariant="body"
          leading={<IconDisc icon="camera-iris" size={ROW_IMAGE_SIZE} />}
          onPress={openSheet}
        />
      )}
      {isSheetOpen && (
        <Sheet title="Design" onClose={closeSheet}>
          {params && (
            <Columns>
              <Button
                label="Open on Bench"
                variant="secondary"
                onPress={() => {
                  closeSheet();
                  onOpenPress(params);
                }}
              />
              <Button label="Remove design" variant="danger" onPress={() => changeDesign(null)} />
            </Columns>
          )}
          <Section
            title={params ? 'Replace it with' : 'Choose the design that you cut'}
            footer="The dressing keeps its own copy, so later changes to a design do not alter it."
          >
            <ListCard>
              {designs.map((design) => (
                <ListRow
                  key={design.id}
                  title={design.name}
                  subtitle={`${formatStone(design.params, unitSystem)} · ${formatPattern(design.params)}`}
                  leading={<StoneThumbnail params={design.params} size={ROW_IMAGE_SIZE} />}
                  trailing={false}
                  onPress={() => changeDesign(design.params)}
                />
              ))}
            </ListCard>
          </Section>
        </Sheet>
      )}
    </>
  );
}
