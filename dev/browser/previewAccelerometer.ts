import { createFakeAccelerometer } from '../fakes/fakeAccelerometer';

export const previewAccelerometer = createFakeAccelerometer();
