import { createFakeAccelerometer } from '../fakes/fakeAccelerometer';
import { SENSOR_SCRIPTS, type SensorScript } from '../fakes/sensorScripts';

const scriptsByName = new Map<string, SensorScript>(Object.entries(SENSOR_SCRIPTS));

export const previewAccelerometer = createFakeAccelerometer();

function playSensorScript(name: string): void {
  const script = scriptsByName.get(name);
  if (!script) {
    const validNames = [...scriptsByName.keys()].join(', ');
    throw new RangeError(`Unknown sensor script "${name}"; expected one of ${validNames}`);
  }
  previewAccelerometer.playScript(script);
}

// The query ?sensor=tilted selects the initial script; playSensorScript('flat') in the console
// switches it.
playSensorScript(new URLSearchParams(location.search).get('sensor') ?? 'flat');
Object.assign(window, { playSensorScript });
