import { View } from 'react-native';
import { layout } from '../../styles/layout.js';
import { Choices } from '../molecules/Choices.jsx';
import { SearchField } from '../molecules/SearchField.jsx';

const SHOWN = 5;

/** One choice among many: the first few `options` that a search gives, with `none` and the `chosen` one always there. */
export function SearchPicker({ label, searchLabel, options, chosen, none, onSearch, onChange }) {
  const found = options.slice(0, SHOWN);
  const kept = chosen && !found.some(({ value }) => value === chosen.value) ? [chosen] : [];
  const shown = [...(none ? [{ value: '', label: none }] : []), ...kept, ...found];
  return (
    <View style={layout.stack}>
      <SearchField label={searchLabel} onSearch={onSearch} />
      <Choices
        label={label}
        options={shown}
        value={chosen?.value ?? ''}
        onChange={(value) => onChange(shown.find((one) => one.value === value))}
      />
    </View>
  );
}
