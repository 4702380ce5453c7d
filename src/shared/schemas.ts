import { z } from 'zod';

export const MAX_NAME_LENGTH = 60;

export const idSchema = z.string().min(1);
export const timestampSchema = z.iso.datetime();

/** A local calendar day, YYYY-MM-DD, with no time zone. */
export const calendarDateSchema = z.iso.date();

export const nameSchema = z
  .string()
  .trim()
  .min(1, 'Enter a name.')
  .max(MAX_NAME_LENGTH, `Keep the name to ${MAX_NAME_LENGTH} characters or fewer.`);
