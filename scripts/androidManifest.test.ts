import { forbidsBackup, permissionsOf } from './androidManifest';

const asking = (name, more = '') => `<uses-permission android:name="${name}" ${more}/>`;

test("a library's permission counts unless the app removes it", () => {
  const app = asking('INTERNET', 'tools:node="remove"');
  expect(
    permissionsOf([app, asking('INTERNET') + asking('VIBRATE'), `<!-- ${asking('CAMERA')} -->`])
  ).toEqual(['VIBRATE']);
});

test('a manifest that is silent on backup allows it', () => {
  expect(['<application>', '<application android:allowBackup="false">'].map(forbidsBackup)).toEqual(
    [false, true]
  );
});
