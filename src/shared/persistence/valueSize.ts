/** AsyncStorage on Android writes a value over 2 MB and then rejects every read of it. */
export const MAX_VALUE_BYTES = 1_900_000;

/** Reused by every save. It holds one 4-byte character more than the limit. */
const encodingBuffer = new Uint8Array(MAX_VALUE_BYTES + 4);

/** Returns the length of text in UTF-8. */
export function countBytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

export function exceedsValueLimit(serializedValue: string): boolean {
  return new TextEncoder().encodeInto(serializedValue, encodingBuffer).written > MAX_VALUE_BYTES;
}
