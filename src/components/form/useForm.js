import { setIn, useFormik } from 'formik';
import { useState } from 'react';
import * as v from 'valibot';

import { getErrorMessage, getFieldMessage } from '../../utils/errorMessages';

function nestByPath(entries) {
  return entries.reduce((errors, [path, message]) => setIn(errors, path, message), {});
}

function validateValues(schema, values) {
  const { issues = [] } = v.safeParse(schema, values, { abortPipeEarly: true });
  return nestByPath(issues.reverse().map(issue => [v.getDotPath(issue), issue.message]));
}

/**
 * Formik with a valibot `schema`. `onSubmit` gets the schema's output. If it throws an ApiError,
 * the server's field errors appear under their fields, and <Form> shows any other error.
 * @param {object} options
 * @param {Record<string, string>} [options.messages] The users' words for this form's error codes.
 * @param {(path: string) => string} [options.mapFieldPath] From a path in the request to one in the form.
 */
export default function useForm({
  initialValues,
  schema,
  onSubmit,
  messages,
  mapFieldPath = path => path,
}) {
  const [failure, setFailure] = useState(null);

  const formik = useFormik({
    initialValues,
    validate: values => validateValues(schema, values),
    // Validating on blur would erase the server's field errors before anything was changed.
    validateOnBlur: false,
    async onSubmit(values, helpers) {
      setFailure(null);
      try {
        await onSubmit(v.parse(schema, values), helpers);
      } catch (error) {
        const fieldMessages = Object.entries(error.fieldCodes ?? {}).map(([path, code]) => [
          mapFieldPath(path),
          getFieldMessage(code, messages),
        ]);
        helpers.setErrors(nestByPath(fieldMessages));
        setFailure({ message: getErrorMessage(error, messages) });
      }
    },
  });

  return { ...formik, failure, hasUnsavedChanges: formik.dirty && !formik.isSubmitting };
}
