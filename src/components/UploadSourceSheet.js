import { useState } from 'react';
import { StyleSheet } from 'react-native';

import colors from '../constants/colors';
import spacing, { radius } from '../constants/spacing';
import { useDevice } from '../device/DeviceContext';
import IconTile from './IconTile';
import Notice from './Notice';
import Row from './Row';
import Sheet from './Sheet';
import Text from './Text';
import Touchable from './Touchable';

const SOURCES = [
  { title: 'Camera', icon: 'camera-outline', pickerName: 'takePhoto' },
  { title: 'Gallery', icon: 'image-outline', pickerName: 'pickPhoto' },
  { title: 'Files', icon: 'file-outline', pickerName: 'pickFile' },
];

/** Picks a file from the camera, the gallery or the phone's files. */
export default function UploadSourceSheet({ title, onPick, onClose }) {
  const { pickers } = useDevice();
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const [failedSource, setFailedSource] = useState(null);

  // The sheet stays open meanwhile, because iOS cannot present a picker from a closing modal.
  async function pickFrom(source) {
    setFailedSource(null);
    const result = await pickers[source.pickerName]().catch(() => ({ status: 'failed' }));
    if (result.status === 'picked') {
      onClose();
      onPick(result.file);
    } else if (result.status === 'denied' && source.title === 'Camera') {
      setIsCameraDenied(true);
    } else if (result.status !== 'cancelled') {
      setFailedSource(source);
    }
  }

  function openSettings() {
    setIsCameraDenied(false);
    pickers.openSettings();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {isCameraDenied && (
        <Notice icon="camera-off-outline" action={{ title: 'Settings', onPress: openSettings }}>
          Camera access is off. Choose a file instead, or allow it in Settings.
        </Notice>
      )}
      {failedSource && (
        <Notice tone="error">{failedSource.title} didn’t open. Try another way.</Notice>
      )}
      <Row>
        {SOURCES.map(source => {
          const isDisabled = isCameraDenied && source.title === 'Camera';
          return (
            <Touchable
              key={source.title}
              label={source.title}
              isDisabled={isDisabled}
              onPress={() => pickFrom(source)}
              style={[styles.source, isDisabled && styles.disabled]}
            >
              <IconTile icon={source.icon} />
              <Text variant="strong">{source.title}</Text>
            </Touchable>
          );
        })}
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  source: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  disabled: { opacity: 0.45 },
});
