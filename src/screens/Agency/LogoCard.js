import { useSaveLogo } from '../../api/agency';
import FormCard from '../../components/FormCard';
import UploadBox from '../../components/UploadBox';
import { getErrorMessage } from '../../utils/errorMessages';

/** Saves the logo as soon as it is uploaded. */
export default function LogoCard({ hasLogo }) {
  const saveLogo = useSaveLogo();
  const removeAction = {
    title: 'Remove',
    label: 'Remove logo',
    onPress: () => saveLogo.mutate({ uploadId: null }),
  };
  const error =
    saveLogo.error &&
    (saveLogo.error.fieldCodes.uploadId
      ? 'Choose a JPEG, PNG or HEIC picture, not a PDF.'
      : getErrorMessage(saveLogo.error));

  return (
    <FormCard title="Logo" icon="image-outline" action={hasLogo ? removeAction : undefined}>
      <UploadBox
        label="Logo"
        title={hasLogo ? 'Change your logo' : 'Add your logo'}
        hint="It prints on white, so a dark logo looks best"
        icon="image-plus-outline"
        value={null}
        error={error}
        onChange={upload => saveLogo.mutate({ uploadId: upload.id })}
      />
    </FormCard>
  );
}
