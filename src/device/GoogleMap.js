import { useEffect, useEffectEvent, useRef, useState } from 'react';
import MapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';

// The SDK has no event for a rejected key or a failed tile request.
const TILE_TIMEOUT_MS = 12_000;
const PIN_RENDER_MS = 500;
const PIN_ANCHOR = { x: 0.5, y: 0.5 };

function Pin({ latitude, longitude, label, content, onPress, isSelected }) {
  // A marker is a bitmap of its content, which tracksViewChanges redraws on every frame.
  const appearance = `${label}:${isSelected}`;
  const [renderedAppearance, setRenderedAppearance] = useState(null);

  useEffect(() => {
    const timeoutId = setTimeout(() => setRenderedAppearance(appearance), PIN_RENDER_MS);
    return () => clearTimeout(timeoutId);
  }, [appearance]);

  return (
    <Marker
      coordinate={{ latitude, longitude }}
      anchor={PIN_ANCHOR}
      zIndex={isSelected ? 1 : 0}
      tracksViewChanges={renderedAppearance !== appearance}
      accessibilityLabel={label}
      onPress={() => onPress?.()}
    >
      {content}
    </Marker>
  );
}

/** @param {import('./index').MapProps} props */
export default function GoogleMap({ region, pins, onRegionChange, onError, style }) {
  const mapRef = useRef(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;
  const reportError = useEffectEvent(() => onError?.());

  useEffect(() => {
    if (isLoaded) {
      return undefined;
    }
    const timeoutId = setTimeout(() => reportError(), TILE_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [isLoaded]);

  useEffect(() => {
    if (isLoaded) {
      mapRef.current.animateToRegion({ latitude, longitude, latitudeDelta, longitudeDelta });
    }
  }, [isLoaded, latitude, longitude, latitudeDelta, longitudeDelta]);

  function handleRegionChange(nextRegion, { isGesture }) {
    if (isGesture) {
      onRegionChange?.(nextRegion);
    }
  }

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={style}
      initialRegion={region}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      onMapLoaded={() => setIsLoaded(true)}
      onRegionChangeComplete={handleRegionChange}
    >
      {pins.map(pin => (
        <Pin key={pin.id} {...pin} />
      ))}
    </MapView>
  );
}
