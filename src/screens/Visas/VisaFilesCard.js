import { useMutation } from '@tanstack/react-query';

import { fetchVisaFile } from '../../api/visas';
import Button from '../../components/Button';
import Column from '../../components/Column';
import FormCard from '../../components/FormCard';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useDevice } from '../../device/DeviceContext';
import { getBookingDirectory } from '../../documents/saveTicket';
import { getErrorMessage } from '../../utils/errorMessages';

const FILE_ACTIONS = {
  open: { title: 'Open', icon: 'file-eye-outline', variant: 'secondary' },
  share: { title: 'Share', icon: 'share-variant-outline' },
};

function VisaFile({ bookingId, fileIndex, fileName }) {
  const { files } = useDevice();
  const path = `${getBookingDirectory(bookingId)}/visas/${fileIndex}/${fileName}`;

  /** An admin user can replace the file, so an earlier download serves only if this one fails. */
  async function downloadFile() {
    try {
      const { base64 } = await fetchVisaFile({ bookingId, fileIndex });
      await files.saveBase64({ path, base64 });
    } catch (error) {
      if (!error.isOutcomeUnknown || !(await files.exists(path))) {
        throw error;
      }
    }
  }

  const fileAction = useMutation({
    async mutationFn(actionName) {
      await downloadFile();
      await files[actionName](path);
    },
  });

  return (
    <Column gap="sm">
      <Text variant="strong">{fileName}</Text>
      <Row>
        {Object.entries(FILE_ACTIONS).map(([actionName, buttonProps]) => (
          <Button
            key={actionName}
            label={`${buttonProps.title} ${fileName}`}
            isSmall
            isFlexible
            isLoading={fileAction.isPending && fileAction.variables === actionName}
            onPress={() => fileAction.mutate(actionName)}
            {...buttonProps}
          />
        ))}
      </Row>
      {fileAction.isError && <Notice tone="error">{getErrorMessage(fileAction.error)}</Notice>}
    </Column>
  );
}

export default function VisaFilesCard({ booking }) {
  return (
    <FormCard title="Visa" icon="file-certificate-outline">
      {booking.details.visaFileNames.map((fileName, fileIndex) => (
        <VisaFile
          key={fileIndex}
          bookingId={booking.id}
          fileIndex={fileIndex}
          fileName={fileName}
        />
      ))}
      <Text variant="caption" color="textMuted">
        Check the name, passport number and dates before you share it.
      </Text>
    </FormCard>
  );
}
