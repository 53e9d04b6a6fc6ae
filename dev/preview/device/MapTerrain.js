const TILE_SIZE = 720;
const COLORS = { land: '#E8EBDA', park: '#D5E3C3', water: '#B7D7E2', road: '#FFFFFF' };

/** A repeating drawing that stands in for map tiles, shifted by `offset` pixels. */
export default function MapTerrain({ offset }) {
  return (
    <svg width="100%" height="100%" aria-hidden>
      <pattern
        id="terrain"
        x={offset.x}
        y={offset.y}
        width={TILE_SIZE}
        height={TILE_SIZE}
        patternUnits="userSpaceOnUse"
      >
        <rect width={TILE_SIZE} height={TILE_SIZE} fill={COLORS.land} />
        <path
          d="M10 20C70-10 125 40 105 100S150 180 125 250 20 330 8 240 0 60 10 20Z"
          fill={COLORS.water}
        />
        <path
          d="M470 480C540 440 640 470 630 550S520 660 480 600 430 510 470 480Z"
          fill={COLORS.water}
        />
        <g fill={COLORS.park}>
          <rect x="325" y="105" width="90" height="55" rx="14" />
          <rect x="40" y="440" width="110" height="90" rx="18" />
        </g>
        <g fill="none" stroke={COLORS.road} strokeWidth="6">
          <path d="M170 0C170 90 230 130 220 230S170 560 170 720" />
          <path d="M300 0C300 200 330 300 320 420S300 600 300 720M690 0V720" />
          <path d="M140 95 690 50M150 205 690 150M0 380C200 380 500 330 720 380M0 680H720" />
          <path d="M520 0V430M0 570H430" strokeWidth="3" />
        </g>
      </pattern>
      <rect width="100%" height="100%" fill="url(#terrain)" />
    </svg>
  );
}
