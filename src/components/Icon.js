import { createIconSet } from '@react-native-vector-icons/common';

import glyphs from '../assets/glyphs.json';
import colors from '../constants/colors';

const MaterialDesignIcon = createIconSet(glyphs, {
  postScriptName: 'MaterialDesignIcons',
  fontFileName: 'MaterialDesignIcons.ttf',
});

/**
 * A decorative Material Design icon. `color` is a key of `colors`. Write `name` as a whole string
 * literal, and run `npm run generate:glyphs` after using a new one.
 */
export default function Icon({ name, size = 20, color = 'text', style }) {
  return (
    <MaterialDesignIcon aria-hidden name={name} size={size} color={colors[color]} style={style} />
  );
}
