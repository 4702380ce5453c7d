import { buildMillingSession, buildStone } from '../../../test/builders/stones';
import { loadLogStores, runUndo } from '../../../test/logStores';
import { deleteMillingSession } from './millingSessionActions';

test.each([
  { stoneIds: ['bed', 'runner'], expected: [['runner']] },
  { stoneIds: ['bed'], expected: [] },
])(
  'after the bed is deleted, undo restores a session of $stoneIds as $expected',
  async ({ stoneIds, expected }) => {
    const { stores, storage } = await loadLogStores({
      stones: [buildStone({ id: 'bed' }), buildStone({ id: 'runner' })],
      millingSessions: [buildMillingSession({ stoneIds })],
    });
    await deleteMillingSession(stores, 'session-1');
    await stores.stones.getState().removeRecord('bed');

    await runUndo(stores);

    expect(storage.readJson('millingSessions').map((session) => session.stoneIds)).toEqual(
      expected,
    );
  },
);
