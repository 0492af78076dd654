import { writeFileSync } from 'node:fs';
import { CATALOGUES, extractMessages } from './extractMessages';

writeFileSync(`${CATALOGUES}/en.json`, `${JSON.stringify(extractMessages(), null, 2)}\n`);
