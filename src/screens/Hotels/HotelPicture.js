import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import HotelIllustration from '../../assets/illustrations/HotelIllustration';

/** One of the hotel's photos, over a drawing that shows until it loads, or if there is none. */
export default function HotelPicture({ hotel, photoIndex = 0, style }) {
  const [hasFailed, setHasFailed] = useState(false);
  const uri = hotel.photoUrls[photoIndex];

  return (
    <View aria-hidden style={[styles.frame, style]}>
      <View style={StyleSheet.absoluteFill}>
        <HotelIllustration hotel={hotel} />
      </View>
      {Boolean(uri) && !hasFailed && (
        <Image
          source={{ uri }}
          style={StyleSheet.absoluteFill}
          onError={() => setHasFailed(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
