// Writes the glyph map of the icons that the app names. The font's full map is 200 kB of bytecode.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';

const OUTPUT_PATH = 'src/assets/glyphs.json';
const STRING_LITERAL_PATTERN = /(?<=['"])[a-z0-9-]+(?=['"])/g;

const allGlyphs = createRequire(import.meta.url)(
  '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json',
);

const sourcePaths = readdirSync('src', { recursive: true }).filter(
  path => path.endsWith('.js') && !path.includes('__tests__'),
);
const literals = new Set(
  sourcePaths.flatMap(
    path => readFileSync(join('src', path), 'utf8').match(STRING_LITERAL_PATTERN) ?? [],
  ),
);
const glyphs = Object.fromEntries(Object.entries(allGlyphs).filter(([name]) => literals.has(name)));

writeFileSync(OUTPUT_PATH, `${JSON.stringify(glyphs, null, 2)}\n`);
