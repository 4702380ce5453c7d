import { screen } from '@testing-library/react-native';

import { convertEntryToFormValues } from '../../src/features/log/logForm';
import { buildLogEntries, buildLogEntry } from '../builders/logEntries';
import { buildProofSession, buildReadings } from '../builders/proofs';
import { advanceTime, createProofValues, installFakeTimers, openProof } from '../flows/proof';
import { restartApp } from '../renderApp';
import { enterText, pressButton } from '../userActions';

installFakeTimers();

function openSummary(storedValues = {}) {
  return openProof('flat', { ...createProofValues(buildReadings([0, 0])), ...storedValues });
}

async function openSavedProof() {
  await pressButton('Saved proofs');
  await pressButton(/^Level, Pass/);
}

test('a new Log entry is saved with the proof', async () => {
  const { storage } = await openSummary();

  await pressButton('Attach to a Log entry');
  await pressButton('New Log entry');
  await enterText('Stone', 'Wheat bed');
  await pressButton('Save');
  await advanceTime();

  expect(storage.readJson('logEntries')).toMatchObject([{ proofId: 'active-proof' }]);
});

test('saving an earlier unsaved edit of the entry keeps the attachment', async () => {
  const entry = buildLogEntry();
  const values = { ...convertEntryToFormValues(entry), notes: 'Unsaved note' };
  const { storage } = await openSummary({
    logEntries: [entry],
    unsavedLogForm: [{ entryId: entry.id, values, submittedAt: null }],
  });
  await pressButton('Attach to a Log entry');
  await pressButton(/^Wheat runner/);

  await pressButton(/^Wheat runner/);
  await pressButton('Save');
  await advanceTime();

  expect(storage.readJson('logEntries')).toMatchObject([
    { notes: 'Unsaved note', proofId: 'active-proof' },
  ]);
});

test('a proof opened from the entry form is read-only', async () => {
  await openSummary();
  await pressButton('Attach to a Log entry');
  await pressButton('New Log entry');

  await pressButton(/^Maximum tilt/);
  await pressButton('Open proof');

  expect(screen.getByRole('heading', { name: 'Level' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Attach|Delete/ })).not.toBeOnTheScreen();
});

test('attaching sets the proof and the update time of the entry', async () => {
  jest.setSystemTime(new Date('2026-05-04T12:00:00Z'));
  const { storage } = await openSummary({ logEntries: [buildLogEntry()] });

  await pressButton('Attach to a Log entry');
  await pressButton('Wheat runner, 1 Mar 2026, full dress');

  expect(storage.readJson('logEntries')).toEqual([
    buildLogEntry({ proofId: 'active-proof', updatedAt: expect.stringMatching(/^2026-05-04/) }),
  ]);
});

test.each([
  { isConfirmed: true, proofId: 'active-proof' },
  { isConfirmed: false, proofId: 'proof-1' },
])(
  'an entry with a proof points to $proofId if the confirmation is $isConfirmed',
  async ({ isConfirmed, proofId }) => {
    const { storage, confirmAction } = await openSummary({
      proofSessions: [buildProofSession()],
      logEntries: [buildLogEntry({ proofId: 'proof-1' })],
    });
    confirmAction.mockResolvedValue(isConfirmed);

    await pressButton('Attach to a Log entry');
    await pressButton(/Has a proof$/);

    expect(storage.readJson('logEntries')).toMatchObject([{ proofId }]);
  },
);

test('the picker opens with only the first rows of 2,000 entries', async () => {
  await openSummary({ logEntries: buildLogEntries(2000) });

  await pressButton('Attach to a Log entry');

  expect(screen.getAllByRole('button', { name: /full dress$/ })).toHaveLength(10);
});

test('a search finds the oldest of 2,000 entries, whatever its case and spacing', async () => {
  const oldestEntry = buildLogEntry({ stoneName: 'Wheat bed', date: '1975-06-01' });
  await openSummary({ logEntries: [oldestEntry, ...buildLogEntries(1999)] });
  await pressButton('Attach to a Log entry');

  await enterText('Search by stone or year', ' 1975  WHEAT');

  expect(screen.getByRole('button', { name: /full dress$/ })).toHaveAccessibleName(/1 Jun 1975/);
});

test('a finished proof can be opened after starting again', async () => {
  await openSummary();
  await pressButton('Start again');

  await openSavedProof();

  expect(screen.getByLabelText('Maximum tilt: 0.00° at N')).toBeOnTheScreen();
});

test('a proof that an entry points to cannot be deleted', async () => {
  await openSummary({ logEntries: [buildLogEntry({ proofId: 'active-proof' })] });

  await openSavedProof();

  expect(screen.queryByRole('button', { name: 'Delete proof' })).not.toBeOnTheScreen();
});

test('a deleted proof stays deleted after a restart', async () => {
  const services = await openSummary();
  await openSavedProof();

  await pressButton('Delete proof');
  await restartApp(services);

  expect(services.storage.readJson('proofSessions')).toEqual([]);
});

test('a proof refused at the size limit can be saved after another is deleted', async () => {
  const { storage } = await openSummary({
    proofSessions: [buildProofSession({ id: 'x'.repeat(1_899_000) })],
  });
  await openSavedProof();
  await pressButton('Delete proof');
  await advanceTime();

  await pressButton('Save proof');

  expect(storage.readJson('proofSessions')).toMatchObject([{ id: 'active-proof' }]);
});
