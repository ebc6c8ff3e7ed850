import { useFormik } from 'formik';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { explain } from '../../core/i18n.js';
import { Notice } from '../molecules/Notice.jsx';
import { OnlineButton } from '../molecules/OnlineButton.jsx';
import { FormField } from './FormField.jsx';

/**
 * A form under one of the rules' schemas. What `onSubmit` throws is shown, and all that was typed stays.
 * `fields` is a list of `{name, label, type}`, or a function from the values to one.
 * Give `online` where only the server can do it. `children` stand above the button.
 */
export function Form({ schema, initial, fields, submit, online = true, onSubmit, onDirty, children }) {
  const { t } = useTranslation();
  const [failure, setFailure] = useState(null);
  // Formik's own flag turns on a render later, which a double tap beats.
  const sending = useRef(false);
  const form = useFormik({
    initialValues: initial,
    validationSchema: schema,
    async onSubmit(values) {
      if (sending.current) return;
      sending.current = true;
      setFailure(null);
      try {
        await onSubmit(schema.cast(values));
      } catch (error) {
        setFailure(error);
      }
      sending.current = false;
    },
  });
  useEffect(() => void onDirty?.(form.dirty), [onDirty, form.dirty]);
  const send = () => online && !submit.disabled && !sending.current && form.submitForm();

  return (
    <>
      {(typeof fields === 'function' ? fields(form.values) : fields).filter(Boolean).map((field) => (
        <FormField
          key={field.name}
          field={field}
          value={form.values[field.name]}
          error={form.submitCount > 0 && form.errors[field.name] && t(`problems.${form.errors[field.name]}`)}
          onChange={(value) =>
            form.setValues((values) => ({ ...values, [field.name]: value, ...field.also?.(value) }))
          }
          onSubmit={send}
        />
      ))}
      {failure ? <Notice text={explain(failure)} /> : null}
      {children}
      <OnlineButton online={online} busy={form.isSubmitting} onPress={send} {...submit} />
    </>
  );
}
