import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { HOTEL_PALETTES, SCENERY_COLORS } from '../../constants/illustrationColors';

// Each building stands on y=118, centred on x=150. `windows` gives the x and y of their grid.
const BUILDINGS = {
  house: {
    wall: 'M116 118V66h68v52z',
    roof: 'M108 67l42-25 42 25z',
    windows: [
      [124, 145, 166],
      [74, 97],
    ],
  },
  tower: {
    wall: 'M120 118V34h60v84z',
    roof: 'M116 35v-7h68v7z',
    windows: [
      [127, 145, 163],
      [42, 67, 92],
    ],
  },
  palace: {
    wall: 'M108 118V68h84v50z',
    roof: 'M105 70v-5h2a10 12 0 0 1 20 0h5a18 24 0 0 1 36 0h5a10 12 0 0 1 20 0h2v5z',
    windows: [
      [116, 135, 155, 174],
      [76, 98],
    ],
  },
  cabin: { wall: 'M120 118V88h60v30z', roof: 'M110 90l40-36 40 36z', windows: [[130, 160], [96]] },
};
const BUILDING_BY_TYPE = {
  hotel: 'tower',
  apartment: 'tower',
  heritage: 'palace',
  cottage: 'cabin',
  lodge: 'cabin',
};

/** Fills its parent with a drawing that depends on the hotel's type and id. */
export default function HotelIllustration({ hotel }) {
  const hash = [...hotel.id].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const palette = HOTEL_PALETTES[hash % HOTEL_PALETTES.length];
  const { wall, roof, windows } = BUILDINGS[BUILDING_BY_TYPE[hotel.type] ?? 'house'];
  const [columns, rows] = windows;

  return (
    <Svg width="100%" height="100%" viewBox="0 0 300 150" preserveAspectRatio="xMidYMid slice">
      <Rect width={300} height={150} fill={palette.sky} />
      <Circle cx={hash % 2 ? 184 : 114} cy={28} r={14} fill={SCENERY_COLORS.sun} />
      <Path d="M0 118V96q36-34 78-4t64 0 80-8 78 10v24z" fill={palette.ground} opacity={0.35} />
      <Path d={wall} fill={palette.wall} />
      <Path d={roof} fill={palette.roof} />
      <Path
        d={rows.flatMap(y => columns.map(x => `M${x} ${y + 16}v-11a5 5 0 0 1 10 0v11z`)).join('')}
        fill={SCENERY_COLORS.window}
      />
      <Rect y={118} width={300} height={32} fill={palette.ground} />
      <Path
        d="M198 126q5-22 0-42M66 124q-4-16 0-32"
        stroke={SCENERY_COLORS.trunk}
        strokeWidth={3}
        fill="none"
      />
      <Path
        d="M198 84q-14-12-24 4 12-6 24-4-12 4-12 16 6-10 12-16 10 6 12 16 2-12-12-16 14-2 22 4-8-16-22-4zM66 92q-12-10-20 3 10-5 20-3-9 3-9 12 4-8 9-12 8 5 9 12 2-9-9-12 11-2 18 3-7-13-18-3z"
        fill={SCENERY_COLORS.leaf}
      />
    </Svg>
  );
}
