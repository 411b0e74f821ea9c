export const closeTo = numbers =>
  numbers.map(number => expect.closeTo(number, 5));
