import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Columns } from '../../../components/Columns';
import { Icon } from '../../../components/Icon';
import { IconDisc } from '../../../components/IconDisc';
import { ListRow } from '../../../components/ListRow';
import { ListSheet } from '../../../components/ListSheet';
import { compareIsoDescending, formatDisplayDateTime } from '../../../shared/dates';
import type { ProofSession } from '../../proof/proofSession';
import { formatAngle } from '../../proof/tilt';
import type { LogFormControl } from '../logForm';
import { describeProofStatus, ProofStatus } from '../ProofStatus';
import { ROW_IMAGE_SIZE } from '../RecordRow';
import { useSheet } from './useSheet';

interface ProofRowProps {
  proof: ProofSession;
  hasChevron?: boolean;
  onPress: () => void;
}

function ProofRow({ proof, hasChevron = false, onPress }: ProofRowProps): ReactNode {
  const title = `Maximum tilt ${formatAngle(proof.maxTiltDeg)}`;
  const subtitle = formatDisplayDateTime(proof.at);

  return (
    <ListRow
      title={title}
      titleVariant="body"
      subtitle={subtitle}
      accessibilityLabel={`${title}, ${subtitle}, ${describeProofStatus(proof)}`}
      trailing={
        <>
          <ProofStatus proof={proof} />
          {hasChevron && <Icon name="chevron-right" color="textMuted" />}
        </>
      }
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
        <ProofRow proof={attachedProof} hasChevron onPress={openSheet} />
      ) : (
        <ListRow
          title="Add a proof"
          titleVariant="body"
          leading={<IconDisc icon="spirit-level" size={ROW_IMAGE_SIZE} />}
          onPress={openSheet}
        />
      )}
      {isSheetOpen && (
        <ListSheet
          title="Proof"
          items={otherProofs}
          renderRow={(proof) => <ProofRow proof={proof} onPress={() => changeProof(proof.id)} />}
          onClose={closeSheet}
        >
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
            <AppText role="heading" variant="footnoteStrong" color="textMuted">
              {attachedProof ? 'Replace it with' : 'Choose a proof of this stone'}
            </AppText>
          )}
        </ListSheet>
      )}
    </>
  );
}
