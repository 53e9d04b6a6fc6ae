import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { uploadFile } from '../api/uploads';
import colors from '../constants/colors';
import spacing, { radius } from '../constants/spacing';
import { getErrorMessage } from '../utils/errorMessages';
import Column from './Column';
import FieldFrame from './FieldFrame';
import Icon from './Icon';
import ListRow from './ListRow';
import Notice from './Notice';
import Pill from './Pill';
import ProgressBar from './ProgressBar';
import Text from './Text';
import Touchable from './Touchable';
import UploadSourceSheet from './UploadSourceSheet';

const FILE_MESSAGES = {
  request_entity_too_large: 'This file is over 15 MB. Choose a smaller one.',
  unsupported_file: 'Choose a PDF, or a JPEG, PNG or HEIC photo.',
  damaged_file: 'This file is damaged or incomplete. Choose another.',
  image_too_large: 'This photo has too many pixels. Choose a smaller one.',
};

function formatSize(sizeBytes) {
  const kilobytes = Math.ceil(sizeBytes / 1024);
  return kilobytes < 1024 ? `${kilobytes} KB` : `${(kilobytes / 1024).toFixed(1)} MB`;
}

function describeFailure(error) {
  return FILE_MESSAGES[error.fieldCodes?.file] ?? getErrorMessage(error, FILE_MESSAGES);
}

function UploadedRow({ label, upload, onPress }) {
  return (
    <ListRow
      icon={upload.contentType === 'application/pdf' ? 'file-pdf-box' : 'file-image-outline'}
      title={label}
      subtitle={`${upload.fileName} · ${formatSize(upload.sizeBytes)}`}
      trailing={
        <Column gap="xs" align="center">
          <Pill title="Uploaded" icon="check" tone="success" />
          <Text variant="captionStrong" color="accentText">
            Replace
          </Text>
        </Column>
      }
      onPress={onPress}
    />
  );
}

/**
 * Picks a file and uploads it at once. `value` is the upload that `onChange` was given, or null.
 * `label` names the document, and `title` asks for it. <FormUploadField> binds one to a form.
 */
export default function UploadBox({
  label,
  title,
  hint = 'Photo or PDF, up to 15 MB',
  icon = 'file-upload-outline',
  value,
  onChange,
  error,
  frameRef,
}) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [progress, setProgress] = useState(0);
  const upload = useMutation({
    mutationFn: file => uploadFile({ file, onProgress: setProgress }),
    onMutate: () => setProgress(0),
    onSuccess: result => onChange(result),
  });
  const openSheet = () => setIsSheetOpen(true);

  function renderContent() {
    if (upload.isPending) {
      return (
        <Column gap="md" style={styles.box}>
          <Text variant="strong" align="center">
            Uploading…
          </Text>
          <ProgressBar label={`Uploading ${label}`} progress={progress} />
        </Column>
      );
    }
    if (value) {
      return <UploadedRow label={label} upload={value} onPress={openSheet} />;
    }
    return (
      <Touchable
        label={title}
        onPress={openSheet}
        style={[styles.box, styles.prompt, Boolean(error) && styles.invalid]}
      >
        <Icon name={icon} size={28} color="accentText" />
        <Text variant="strong" align="center">
          {title}
        </Text>
        <Text variant="caption" color="textMuted" align="center">
          {hint}
        </Text>
      </Touchable>
    );
  }

  return (
    <FieldFrame
      error={error && upload.isPending ? 'Wait for the upload to finish.' : error}
      frameRef={frameRef}
    >
      {renderContent()}
      {upload.isError && (
        <Notice
          tone="error"
          action={
            upload.error.isOutcomeUnknown && {
              title: 'Retry',
              onPress: () => upload.mutate(upload.variables),
            }
          }
        >
          {describeFailure(upload.error)}
        </Notice>
      )}
      {isSheetOpen && (
        <UploadSourceSheet
          title={title}
          onPick={upload.mutate}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: 108,
    justifyContent: 'center',
    padding: spacing.lg,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
    borderRadius: radius.button,
    backgroundColor: colors.accentTint,
  },
  prompt: { alignItems: 'center', gap: spacing.xs },
  invalid: { borderColor: colors.error },
});
