/** A name of the maximum length, 60 characters. */
export const LONG_NAME = 'The north wheat runner from the upper floor of Hollow Bridge';
