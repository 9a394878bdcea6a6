import licenses from '../../assets/licenses.json';
import { dependencies } from '../../package.json';

it('lists every dependency; scripts/generate-licenses.mjs updates the list', () => {
  const expectedNames = Object.keys(dependencies).filter((name) => !name.startsWith('@rokuscope/'));
  expect(licenses.libraries.map(({ name }) => name)).toEqual(expectedNames);
});
