/** AsyncStorage on Android writes a value over 2 MB and then rejects every read of it. */
const MAX_VALUE_BYTES = 1_900_000;

export function exceedsValueLimit(serializedValue: string): boolean {
  return new TextEncoder().encode(serializedValue).length > MAX_VALUE_BYTES;
}
