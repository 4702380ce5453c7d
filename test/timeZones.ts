/** offsetMinutes is the result of getTimezoneOffset in January 2027. */
export const TIME_ZONES = [
  { timeZone: 'Pacific/Pago_Pago', offsetMinutes: 660 },
  { timeZone: 'America/New_York', offsetMinutes: 300 },
  { timeZone: 'Asia/Kolkata', offsetMinutes: -330 },
  { timeZone: 'Pacific/Kiritimati', offsetMinutes: -840 },
];

/** Changes the zone of Date until the end of the test file. It is defined in environment.js. */
export const setTimeZone = globalThis.setTimeZone;
