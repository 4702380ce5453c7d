import { enterText, pressButton } from '../userActions';

/** Saves the design on the Bench under name. */
export async function saveDesign(name) {
  await pressButton('Save design');
  await enterText('Design name', name);
  await pressButton('Save');
}
