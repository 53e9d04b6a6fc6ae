import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';

import colors from '../constants/colors';

/** A decorative Material Design icon. `color` is a key of `colors`. */
export default function Icon({ name, size = 20, color = 'text', style }) {
  return (
    <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} style={style} />
  );
}
