import { getCurrentDate } from './dates';
import { calendarDateSchema } from './schemas';

/** For forms only: a stored date is in the future whenever the phone's clock is set back. */
export const formDateSchema = calendarDateSchema.refine(
  (date) => date <= getCurrentDate(),
  'The date cannot be in the future.',
);
