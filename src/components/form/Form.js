import { FormikProvider, getIn, useFormikContext } from 'formik';
import { createContext, useContext, useEffect, useEffectEvent, useRef, useState } from 'react';
import { Keyboard, View } from 'react-native';

import Notice from '../Notice';
import { useScrollArea } from '../ScrollArea';

const FieldViewsContext = createContext(null);

/** Binds a field to the enclosing <Form>. Pass `error` and `frameRef` on to its <FieldFrame>. */
export function useFormField(name) {
  const form = useFormikContext();
  const fieldViews = useContext(FieldViewsContext);

  return {
    value: getIn(form.values, name),
    error: form.submitCount > 0 || getIn(form.touched, name) ? getIn(form.errors, name) : undefined,
    setValue: value => form.setFieldValue(name, value),
    markTouched: () => form.setFieldTouched(name),
    frameRef(view) {
      fieldViews.set(name, view);
      return () => fieldViews.delete(name);
    },
  };
}

/** Provides a `useForm` result to its fields. After a failed submit it scrolls to the first error. */
export default function Form({ form, children }) {
  const [fieldViews] = useState(() => new Map());
  const failureRef = useRef(null);
  const { scrollToViews } = useScrollArea();

  const revealErrors = useEffectEvent(() => {
    const invalidViews = [...fieldViews]
      .filter(([name]) => getIn(form.errors, name))
      .map(([, view]) => view);
    const views = invalidViews.length > 0 ? invalidViews : [failureRef.current].filter(Boolean);
    if (views.length > 0) {
      Keyboard.dismiss();
      scrollToViews(views);
    }
  });

  useEffect(() => {
    if (form.submitCount > 0 && !form.isSubmitting) {
      revealErrors();
    }
  }, [form.submitCount, form.isSubmitting]);

  return (
    <FormikProvider value={form}>
      {form.failure && (
        <View ref={failureRef} collapsable={false}>
          <Notice tone="error">{form.failure.message}</Notice>
        </View>
      )}
      <FieldViewsContext value={fieldViews}>{children}</FieldViewsContext>
    </FormikProvider>
  );
}
