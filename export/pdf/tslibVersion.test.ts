import path from 'node:path';

// Jest loads pdf-lib's CommonJS build, so no other test fails without the override in package.json.
it('gives pdf-lib tslib 2, because Metro cannot load tslib 1', () => {
  const manifestPath = require.resolve('tslib/package.json', {
    paths: [path.dirname(require.resolve('pdf-lib'))],
  });
  expect(require(manifestPath).version).toMatch(/^2\./);
});
