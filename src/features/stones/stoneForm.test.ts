import { createStoneFormSchema, createStoneFormValues } from './stoneForm';

function parseDiameter(diameterText, unitSystem) {
  const values = { ...createStoneFormValues('Wheat runner'), diameterText };
  return createStoneFormSchema(unitSystem).safeParse(values);
}

test.each([
  ['8', 'inches', 8],
  ['90', 'inches', 90],
  [' 47,5 ', 'inches', 47.5],
  ['47.125', 'inches', 47.125],
  ['1270', 'millimeters', 50],
  ['1,270', 'millimeters', 50],
  ['1.270', 'millimeters', 50],
  ['203', 'millimeters', 8],
  ['2286', 'millimeters', 90],
])('parses %j %s as %d in', (text, unitSystem, expected) => {
  expect(parseDiameter(text, unitSystem).data.diameterIn).toBe(expected);
});

test.each([
  ['', 'inches', 'Enter a diameter from 8 in to 90 in.'],
  ['7.9', 'inches', 'Enter a diameter from 8 in to 90 in.'],
  ['90.1', 'inches', 'Enter a diameter from 8 in to 90 in.'],
  ['202', 'millimeters', 'Enter a diameter from 203 mm to 2,286 mm.'],
  ['2287', 'millimeters', 'Enter a diameter from 203 mm to 2,286 mm.'],
  ['4ft', 'inches', 'That is not a number. Use digits, such as 47.5.'],
  ['1.2m', 'millimeters', 'That is not a number. Use digits, such as 1200.'],
])('refuses %j %s with the message %j', (text, unitSystem, message) => {
  expect(parseDiameter(text, unitSystem).error.issues).toMatchObject([{ message }]);
});
