import { en } from './en';
import { zh } from './zh';

const placeholdersIn = (catalogue) =>
  typeof catalogue === 'string'
    ? [...new Set(catalogue.match(/%\{\w+\}/g))].sort()
    : Object.fromEntries(
        Object.entries(catalogue).map(([key, part]) => [key, placeholdersIn(part)])
      );

test('each message takes the same values in both languages', () => {
  expect(placeholdersIn(zh)).toEqual(placeholdersIn(en));
});
