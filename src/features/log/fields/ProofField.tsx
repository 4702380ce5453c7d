import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/Card';
import { Columns } from '../../../components/Columns';
import { IconDisc } from '../../../components/IconDisc';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { Sheet } from '../../../components/Sheet';
import { compareIsoDescending, formatDisplayDateTime } from '../../../shared/dates';
import type { ProofSession } from '../../proof/proofSession';
import type { LogFormControl } from '../logForm';
import { describeProofStatus, ProofStatus } from '../ProofStatus';
import { ROW_IMAGE_SIZE } from '../RecordRow';
import { useSheet } from './useSheet';

function ProofRow({ proof, onPress }: { proof: ProofSession; onPress: () => void }): ReactNode {
  const title = `Maximum tilt ${proof.maxTiltDeg.toFixed(2)}°`;
  const subtitle = formatDisplayDateTime(proof.at);

  return (
    <ListRow
      title={title}
      titleVariant="body"
      subtitle={subtitle}
      accessibilityLabel={`${title}, ${subtitle}, ${describeProofStatus(proof)}`}
      trailing={<ProofStatus proof={proof} />}
      onPress={onPress}
    />
  );
}

interface ProofFieldProps {
  control: LogFormControl;
  proofs: readonly ProofSession[];
  onOpenPress: (proofId: string) => void;
}

export function ProofField({ control, proofs, onOpenPress }: ProofFieldProps): ReactNode {
  const { field } = useController({ control, name: 'proofId' });
  const { isSheetOpen, openSheet, closeSheet } = useSheet();
  const attachedProof = proofs.find(({ id }) => id === field.value);
  const otherProofs = proofs
    .filter((proof) => proof !== attachedProof)
    .sort((first, second) => compareIsoDescending(first.at, second.at));

  function changeProof(proofId: string | null): void {
    closeSheet();
    field.onChange(proofId);
  }

  return (
    <>
      {attachedProof ? (
        <ProofRow proof={attachedProof} onPress={openSheet} />
      ) : (
        <ListRow
          title="Add a proof"
          titleVariant="body"
          leading={<IconDisc icon="spirit-level" size={ROW_IMAGE_SIZE} />}
          onPress={openSheet}
        />
      )}
      {isSheetOpen && (
        <Sheet title="Proof" onClose={closeSheet}>
          {proofs.length === 0 && (
            <AppText color="textMuted">
              No proofs yet. Save this dressing, then take eight readings in the Proof tab and
              attach them to it.
            </AppText>
          )}
          {attachedProof && (
            <Columns>
              <Button
                label="Open proof"
                variant="secondary"
                onPress={() => {
                  closeSheet();
                  onOpenPress(attachedProof.id);
                }}
              />
              <Button label="Remove proof" variant="danger" onPress={() => changeProof(null)} />
            </Columns>
          )}
          {otherProofs.length > 0 && (
            <Section title={attachedProof ? 'Replace it with' : 'Choose a proof of this stone'}>
              <ListCard>
                {otherProofs.map((proof) => (
                  <ProofRow key={proof.id} proof={proof} onPress={() => changeProof(proof.id)} />
                ))}
              </ListCard>
            </Section>
          )}
        </Sheet>
      )}
    </>
  );
}
