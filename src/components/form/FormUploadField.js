import * as v from 'valibot';

import UploadBox from '../UploadBox';
import { useFormField } from './Form';

/** Outputs the id of a form value that is an upload, and refuses null with `message`. */
export function createUploadSchema(message) {
  return v.pipe(
    v.object({ id: v.string() }, message),
    v.transform(upload => upload.id),
  );
}

/** An <UploadBox> bound to the form value at `name`, which starts as null. */
export default function FormUploadField({ name, ...props }) {
  const { value, error, setValue, frameRef } = useFormField(name);
  return (
    <UploadBox value={value} error={error} frameRef={frameRef} onChange={setValue} {...props} />
  );
}
