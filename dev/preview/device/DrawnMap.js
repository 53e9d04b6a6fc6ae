import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import MapTerrain from './MapTerrain';

const ZOOM_PER_WHEEL_PIXEL = 1.002;

/** Fits `region` in `size` with an equirectangular projection, which suits a city or a route. */
function getPixelsPerDegree(region, size) {
  return Math.min(size.width / region.longitudeDelta, size.height / region.latitudeDelta);
}

/** @param {import('../../../src/device').MapProps} props */
export default function DrawnMap({ region, pins, onRegionChange, onError, style }) {
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;
  const [visibleRegion, setVisibleRegion] = useState(region);
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [terrainOffset, setTerrainOffset] = useState({ x: 0, y: 0 });
  const [isDragging, setIsDragging] = useState(false);
  const lastPointer = useRef(null);
  const isFailing = localStorage.getItem('preview.map') === 'failed';
  const pixelsPerDegree = getPixelsPerDegree(visibleRegion, size);
  const reportError = useEffectEvent(() => onError?.());

  useEffect(() => {
    setVisibleRegion({ latitude, longitude, latitudeDelta, longitudeDelta });
  }, [latitude, longitude, latitudeDelta, longitudeDelta]);

  useEffect(() => {
    if (isFailing) {
      reportError();
    }
  }, [isFailing]);

  function startDrag(event) {
    event.currentTarget.setPointerCapture(event.pointerId);
    lastPointer.current = { x: event.clientX, y: event.clientY };
  }

  function continueDrag({ clientX, clientY }) {
    if (!lastPointer.current) {
      return;
    }
    const deltaX = clientX - lastPointer.current.x;
    const deltaY = clientY - lastPointer.current.y;
    lastPointer.current = { x: clientX, y: clientY };
    setIsDragging(true);
    setTerrainOffset(offset => ({ x: offset.x + deltaX, y: offset.y + deltaY }));
    setVisibleRegion(current => ({
      ...current,
      latitude: current.latitude + deltaY / pixelsPerDegree,
      longitude: current.longitude - deltaX / pixelsPerDegree,
    }));
  }

  function endDrag() {
    lastPointer.current = null;
    if (isDragging) {
      setIsDragging(false);
      onRegionChange?.(visibleRegion);
    }
  }

  function zoomByWheel({ deltaY }) {
    const factor = ZOOM_PER_WHEEL_PIXEL ** deltaY;
    const nextRegion = {
      ...visibleRegion,
      latitudeDelta: visibleRegion.latitudeDelta * factor,
      longitudeDelta: visibleRegion.longitudeDelta * factor,
    };
    setVisibleRegion(nextRegion);
    onRegionChange?.(nextRegion);
  }

  function getPinPosition(pin) {
    return {
      left: size.width / 2 + (pin.longitude - visibleRegion.longitude) * pixelsPerDegree,
      top: size.height / 2 - (pin.latitude - visibleRegion.latitude) * pixelsPerDegree,
    };
  }

  if (isFailing) {
    return <View style={style} />;
  }
  return (
    <View
      role="group"
      aria-label="Map"
      style={[styles.map, style]}
      onLayout={event => setSize(event.nativeEvent.layout)}
    >
      <View
        style={styles.terrain}
        onPointerDown={startDrag}
        onPointerMove={continueDrag}
        onPointerUp={endDrag}
        onPointerCancel={endDrag}
        onWheel={zoomByWheel}
      >
        <MapTerrain offset={terrainOffset} />
      </View>
      {size.width > 0 &&
        pins.map(pin => (
          <Pressable
            key={pin.id}
            role="button"
            aria-label={pin.label}
            aria-pressed={pin.isSelected}
            onPress={pin.onPress}
            style={[
              styles.pin,
              getPinPosition(pin),
              pin.isSelected && styles.selectedPin,
              !isDragging && styles.animatedPin,
            ]}
          >
            {pin.content}
          </Pressable>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'clip' },
  terrain: { position: 'absolute', inset: 0, cursor: 'grab', touchAction: 'none' },
  pin: { position: 'absolute', width: 'max-content', transform: 'translate(-50%, -50%)' },
  selectedPin: { zIndex: 1 },
  animatedPin: { transitionProperty: 'left, top', transitionDuration: '300ms' },
});
