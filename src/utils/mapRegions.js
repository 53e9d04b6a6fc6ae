const MIN_REGION_DEGREES = 0.02;
const REGION_PADDING = 1.2;

/** The map region that shows all of `positions`. */
export function fitRegion(positions) {
  const fitAxis = values => {
    const [min, max] = [Math.min(...values), Math.max(...values)];
    return [(min + max) / 2, Math.max(MIN_REGION_DEGREES, (max - min) * REGION_PADDING)];
  };
  const [latitude, latitudeDelta] = fitAxis(positions.map(position => position.latitude));
  const [longitude, longitudeDelta] = fitAxis(positions.map(position => position.longitude));
  return { latitude, longitude, latitudeDelta, longitudeDelta };
}

export function getRegionBounds({ latitude, longitude, latitudeDelta, longitudeDelta }) {
  return {
    south: Math.max(-90, latitude - latitudeDelta / 2),
    north: Math.min(90, latitude + latitudeDelta / 2),
    west: Math.max(-180, longitude - longitudeDelta / 2),
    east: Math.min(180, longitude + longitudeDelta / 2),
  };
}
