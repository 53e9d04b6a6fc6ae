import { useMutation } from '@tanstack/react-query';

import { useLoadBranding } from '../api/account';
import { useDevice } from '../device/DeviceContext';

/**
 * Returns a function that saves a PDF with the agency's stored branding, and resolves to its path.
 * @param {(options: {files, branding}) => Promise<string>} saveDocument Also gets that function's options.
 */
export function useSaveDocument(saveDocument) {
  const { files } = useDevice();
  const loadBranding = useLoadBranding();
  return async options => {
    const branding = await loadBranding();
    return saveDocument({ files, branding, ...options });
  };
}

/**
 * A mutation that saves a PDF and runs `fileAction`, `open` or `share`, on it. A sheet must stay
 * open after `open`: iOS presents the viewer from the sheet, and would dismiss it with the sheet.
 */
export default function useDocument(saveDocument, { onShared } = {}) {
  const { files } = useDevice();
  const save = useSaveDocument(saveDocument);
  return useMutation({
    mutationFn: async ({ fileAction, ...options }) => files[fileAction](await save(options)),
    onSuccess: (_, { fileAction }) => fileAction === 'share' && onShared?.(),
  });
}
