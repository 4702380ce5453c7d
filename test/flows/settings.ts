import { openTab, pressButton } from '../userActions';

export async function openSettings() {
  await openTab('Log');
  await pressButton('Settings');
}
