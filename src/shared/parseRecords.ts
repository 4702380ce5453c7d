import type { ZodType } from 'zod';

export interface ParsedRecords<T> {
  records: T[];
  /** The elements that failed validation, unchanged. */
  invalidRecords: unknown[];
}

/** Validates each element separately, so that one invalid record does not discard the others. */
export function parseRecords<T>(
  elements: readonly unknown[],
  schema: ZodType<T>,
): ParsedRecords<T> {
  const records: T[] = [];
  const invalidRecords: unknown[] = [];
  for (const element of elements) {
    const result = schema.safeParse(element);
    if (result.success) {
      records.push(result.data);
    } else {
      invalidRecords.push(element);
    }
  }
  return { records, invalidRecords };
}
