import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../atoms/ActionButton.jsx';
import { Words } from '../atoms/Words.jsx';
import { Notice } from '../molecules/Notice.jsx';
import { Sheet } from '../molecules/Sheet.jsx';
import { Form } from './Form.jsx';

/** A form in a sheet, which closes when it has been submitted, unless `staysOpen`. Typed text is not lost unasked. */
export function FormSheet({ title, text, staysOpen, onClose, onSubmit, ...form }) {
  const { t } = useTranslation();
  const [dirty, setDirty] = useState(false);
  const [asking, setAsking] = useState(false);
  const leave = () => (dirty ? setAsking(true) : onClose());

  async function submit(values) {
    await onSubmit(values);
    if (!staysOpen) onClose();
  }

  return (
    <Sheet title={title} onDismiss={leave}>
      {text ? <Words muted>{text}</Words> : null}
      <Form onSubmit={submit} onDirty={setDirty} {...form} />
      {asking ? (
        <Notice tone="warning" text={t('form.discardQuestion')}>
          <ActionButton kind="danger" label={t('form.discard')} onPress={onClose} />
          <ActionButton kind="outlined" label={t('form.keep')} onPress={() => setAsking(false)} />
        </Notice>
      ) : (
        <ActionButton kind="plain" label={t('common.cancel')} onPress={leave} />
      )}
    </Sheet>
  );
}
