import { buildNumber } from '../buildNumber';

test.each([
  ['0.1.0', '0.2.0'],
  ['0.2.0', '0.2.1'],
  ['0.9.999', '0.10.0'],
  ['0.999.999', '1.0.0'],
])('%s is updated by %s', (older, newer) => {
  expect(buildNumber(newer)).toBeGreaterThan(buildNumber(older));
});

test.each(['1.2', '1.2.3-beta.1', '1.1000.0'])('%s is refused', (version) => {
  expect(() => buildNumber(version)).toThrow('three numbers under 1000');
});
