import { mkdirSync, rmSync } from 'node:fs';
import { checkBundle } from './native/checkBundle';
import { checkLinking } from './native/checkLinking';

const OUTPUT = 'build/native';

rmSync(OUTPUT, { recursive: true, force: true });
mkdirSync(OUTPUT, { recursive: true });

console.log(checkLinking(OUTPUT));
console.log(checkBundle('android', OUTPUT));
console.log(checkBundle('ios', OUTPUT));
