import { useMutation } from '@tanstack/react-query';

import { useLoadBranding } from '../../api/account';
import Button from '../../components/Button';
import Column from '../../components/Column';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useDevice } from '../../device/DeviceContext';
import savePdf from '../../documents/savePdf';
import { getErrorMessage } from '../../utils/errorMessages';

/** A sheet's footer that shares a proposal. `formatText` and `renderPdf` take the agency's branding. */
export default function ProposalButtons({
  title,
  formatText,
  renderPdf,
  disabledReason,
  onShared,
}) {
  const { files, shareText } = useDevice();
  const loadBranding = useLoadBranding();

  async function shareProposal(format) {
    const branding = await loadBranding();
    if (format === 'text') {
      return shareText(formatText(branding));
    }
    const html = renderPdf(branding);
    return files.share(
      await savePdf({ files, directory: 'proposals', fileName: `Quote ${title}`, html }),
    );
  }

  const sharing = useMutation({ mutationFn: shareProposal, onSuccess: onShared });
  const getButtonProps = format => ({
    isFlexible: true,
    isDisabled: Boolean(disabledReason),
    isLoading: sharing.isPending && sharing.variables === format,
    onPress: () => sharing.mutate(format),
  });

  return (
    <Column gap="sm" isFlexible>
      {sharing.error && <Notice tone="error">{getErrorMessage(sharing.error)}</Notice>}
      <Row>
        <Button title="Share text" variant="secondary" {...getButtonProps('text')} />
        <Button title="Share PDF" {...getButtonProps('pdf')} />
      </Row>
      {Boolean(disabledReason) && (
        <Text variant="caption" color="warning" align="center">
          {disabledReason}
        </Text>
      )}
    </Column>
  );
}
