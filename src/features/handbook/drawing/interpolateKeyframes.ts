type Keyframe = readonly [input: number, output: number];

/** Interpolates linearly between keyframes, which ascend by input. The result is clamped to them. */
export function interpolateKeyframes(
  input: number,
  ...keyframes: [Keyframe, ...Keyframe[]]
): number {
  const [startInput, startOutput] = keyframes.findLast(([value]) => value <= input) ?? keyframes[0];
  const end = keyframes.find(([value]) => value > startInput);
  if (!end || input <= startInput) return startOutput;

  const [endInput, endOutput] = end;
  return startOutput + ((endOutput - startOutput) * (input - startInput)) / (endInput - startInput);
}
