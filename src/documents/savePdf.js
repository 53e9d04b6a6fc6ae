import { v5 as createNameUuid } from 'uuid';

import createSerialQueue from '../device/createSerialQueue';

// Otherwise a background save could replace the file that the user's save is about to open.
const enqueueSave = createSerialQueue();

/**
 * Saves `html` as a PDF in `directory`, unless that version is already there, and returns its path.
 * The path has a hash of the content, so a changed booking or logo makes a new file.
 */
export default function savePdf({ files, directory, fileName, html }) {
  const safeName = fileName.replace(/[^A-Za-z0-9]+/g, '-');
  const path = `${directory}/${createNameUuid(html, createNameUuid.URL)}/${safeName}.pdf`;
  return enqueueSave(async () => {
    if (!(await files.exists(path))) {
      await files.remove(directory);
      await files.savePdf({ path, html });
    }
    return path;
  });
}
