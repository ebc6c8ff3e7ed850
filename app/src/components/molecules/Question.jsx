import { ActionButton } from '../atoms/ActionButton.jsx';
import { Words } from '../atoms/Words.jsx';
import { Sheet } from './Sheet.jsx';

/** A sheet with a question and two answers, each the props of its button. */
export function Question({ title, text, yes, no, onDismiss = no.onPress }) {
  return (
    <Sheet title={title} onDismiss={onDismiss}>
      <Words>{text}</Words>
      <ActionButton {...yes} />
      <ActionButton kind="outlined" {...no} />
    </Sheet>
  );
}
