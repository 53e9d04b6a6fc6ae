import { useDevice } from '../device/DeviceContext';
import { showToast } from '../utils/toast';
import IconButton from './IconButton';

/** Copies `text`, which `name` names to the user. Other props go to <IconButton>. */
export default function CopyButton({ name, text, ...props }) {
  const { clipboard } = useDevice();

  function copyText() {
    clipboard.setText(text);
    showToast(`${name} copied`);
  }

  return <IconButton icon="content-copy" label={`Copy ${name}`} onPress={copyText} {...props} />;
}
