import fs from 'node:fs';
import { dependencies } from '../../package.json';
import LICENSES from '../../src/content/licenses.json';

test.each(Object.keys(dependencies))(
  'About lists %s under its license',
  name => {
    const { license } = JSON.parse(
      fs.readFileSync(`node_modules/${name}/package.json`, 'utf8'),
    );
    expect(LICENSES.librariesByLicense[license]).toContain(name);
  },
);
