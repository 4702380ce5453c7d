import { buildBackupText } from '../../../test/builders/backups';
import { LARGEST_DESIGN_PARAMS } from '../../../test/builders/designs';
import { buildLogEntries } from '../../../test/builders/logEntries';
import { buildTestAttempt } from '../../../test/builders/testAttempts';
import { openSettings, pickBackupFile } from '../../automation/backupActions';
import { openTab, pressButton } from '../../automation/pageActions';
import { SAMPLE_DATA } from '../../sampleData/sampleData';
import type { Scenario } from '../Scenario';

const THROW_ERROR = `() => { throw new Error('Simulated failure'); }`;

const { designs, stones, millingSessions, logEntries, proofSessions } = SAMPLE_DATA;

const FULL_BACKUP = buildBackupText(
  {
    designs,
    stones,
    millingSessions,
    logEntries,
    proofSessions,
    testAttempts: [buildTestAttempt()],
  },
  {
    values: {
      settings: { unitSystem: 'millimeters', appearance: 'system' },
      currentDesign: LARGEST_DESIGN_PARAMS,
      readingProgress: { readChapterIds: [], lastOpenedChapterId: null, isWelcomeDismissed: true },
    },
  },
);

const OVERLAPPING_BACKUP = buildBackupText({
  stones,
  designs: designs.slice(0, 1).map((design) => ({ ...design, updatedAt: '2026-12-30T09:00:00Z' })),
  logEntries: [
    ...logEntries.slice(0, 2).map((entry) => ({ ...entry, updatedAt: '2026-12-30T09:00:00Z' })),
    ...buildLogEntries(124),
    { id: 'invalid' },
  ],
});

const BAD_FILES = [
  { stateName: 'empty', content: '', title: 'That file is empty' },
  { stateName: 'truncated', content: FULL_BACKUP.slice(0, 500), title: 'cut short' },
  { stateName: 'foreign', content: '{"name":"other"}', title: 'not a Raddle backup' },
  { stateName: 'encoding', content: Buffer.from('{"é"}', 'latin1'), title: 'not UTF-8' },
  { stateName: 'newer', content: buildBackupText({}, { formatVersion: 2 }), title: 'newer Raddle' },
  { stateName: 'oversized', content: Buffer.alloc(20_000_001), title: 'over 20 MB' },
  {
    stateName: 'limit',
    content: buildBackupText({ logEntries: buildLogEntries(4000) }),
    title: 'no room',
  },
];

function createSnapshotScript(text: string): string {
  return `sessionStorage.setItem('snapshot', ${JSON.stringify(text)});`;
}

const scenarios: Scenario[] = [
  {
    name: 'backup-save',
    storedValues: SAMPLE_DATA,
    runSteps: async (page, captureState) => {
      await openSettings(page);
      await captureState('never');
      await pressButton(page, /^Save a backup/);
      await page.getByText('Backup saved').waitFor();
      await captureState('saved');
      await page.evaluate(`void (URL.createObjectURL = ${THROW_ERROR})`);
      await pressButton(page, /^Save a backup/);
      await page.getByText('was not saved').waitFor();
      await captureState('failed');
    },
  },
  {
    name: 'backup-restore',
    runSteps: async (page, captureState) => {
      await openSettings(page);
      await pickBackupFile(page, FULL_BACKUP);
      await page.getByText('Restore this backup?').waitFor();
      await captureState('preview');
      await pressButton(page, 'Restore');
      await page.getByText('Backup restored').waitFor();
      await captureState('restored');
      await pickBackupFile(page, FULL_BACKUP);
      await page.getByText('Nothing to restore').waitFor();
      await captureState('unchanged');
      await pressButton(page, 'Done');
      await pickBackupFile(page, OVERLAPPING_BACKUP);
      await page.getByText('Restore this backup?').waitFor();
      await captureState('merge');
      await page.evaluate(`void (Storage.prototype.setItem = ${THROW_ERROR})`);
      await pressButton(page, 'Restore');
      await page.getByText('did not finish').waitFor();
      await captureState('interrupted');
    },
  },
  {
    name: 'backup-file',
    runSteps: async (page, captureState) => {
      await openSettings(page);
      for (const { stateName, content, title } of BAD_FILES) {
        await pickBackupFile(page, content);
        await page.getByText(title).waitFor();
        await captureState(stateName);
      }
      await page.evaluate(`void (Blob.prototype.text = ${THROW_ERROR})`);
      await pickBackupFile(page, FULL_BACKUP);
      await page.getByText('could not be read').waitFor();
      await captureState('unreadable');
      await page.evaluate('void (Blob.prototype.text = () => new Promise(() => {}))');
      await pickBackupFile(page, FULL_BACKUP);
      await captureState('reading');
    },
  },
  {
    name: 'backup-recovery',
    initScript: createSnapshotScript(FULL_BACKUP),
    runSteps: async (page, captureState) => {
      await openTab(page, 'Log');
      await captureState('restored');
    },
  },
  {
    name: 'backup-snapshot-content',
    initScript: createSnapshotScript(FULL_BACKUP.slice(0, 500)),
    runSteps: (_page, captureState) => captureState('corrupt'),
  },
  {
    name: 'backup-snapshot-record',
    initScript: createSnapshotScript(OVERLAPPING_BACKUP),
    runSteps: (_page, captureState) => captureState('invalid'),
  },
  {
    name: 'backup-snapshot-write',
    runSteps: async (page, captureState) => {
      await page.evaluate(`
        Storage.prototype.setItem = ${THROW_ERROR};
        Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
        document.dispatchEvent(new Event('visibilitychange'));
      `);
      await page.getByText('could not update its safety copy').waitFor();
      await captureState('failed');
    },
  },
  {
    name: 'backup-snapshot-version',
    initScript: createSnapshotScript(buildBackupText({}, { formatVersion: 2 })),
    runSteps: (_page, captureState) => captureState('newer'),
  },
  {
    name: 'backup-snapshot-read',
    initScript: `Object.defineProperty(window, 'sessionStorage', { get: ${THROW_ERROR} });`,
    runSteps: (_page, captureState) => captureState('failed'),
  },
];

export default scenarios;
