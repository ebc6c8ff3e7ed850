import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { TARGET } from '../../core/theme.js';
import { DateInput } from '../../services/device/DateInput';
import { layout } from '../../styles/layout.js';
import { Problem } from '../atoms/Problem.jsx';
import { TextField } from '../atoms/TextField.jsx';
import { Words } from '../atoms/Words.jsx';
import { Choices } from '../molecules/Choices.jsx';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false };
const KEYBOARDS = {
  text: {},
  note: { multiline: true },
  code: { ...VERBATIM, autoCapitalize: 'characters' },
  email: { ...VERBATIM, inputMode: 'email', autoComplete: 'email' },
  password: { ...VERBATIM, autoComplete: 'current-password' },
  phone: { inputMode: 'tel' },
  amount: { inputMode: 'decimal' },
  number: { inputMode: 'numeric' },
};
const EYE = { width: TARGET, height: TARGET, margin: -4 };

/** One field of a form. `type` is a key of KEYBOARDS, "choice" or "time"; a field with `render` draws itself. */
export function FormField({
  field: { label, type = 'text', options, display, render },
  value,
  error,
  onChange,
  onSubmit,
}) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);

  if (render || !KEYBOARDS[type]) {
    return (
      <View style={layout.stack}>
        <Words bold>{label}</Words>
        {render?.({ value, onChange })}
        {type === 'choice' ? (
          <Choices label={label} options={options} value={value} onChange={onChange} />
        ) : null}
        {type === 'time' ? (
          <DateInput
            withTime
            label={label}
            value={value}
            display={value && display(value)}
            onChange={onChange}
          />
        ) : null}
        <Problem text={error} />
      </View>
    );
  }

  const secret = type === 'password' && {
    secureTextEntry: !shown,
    right: (
      <TextInput.Icon
        icon={shown ? 'hide' : 'show'}
        accessibilityLabel={t(shown ? 'signIn.hide' : 'signIn.show')}
        style={EYE}
        onPress={() => setShown(!shown)}
      />
    ),
  };
  return (
    <TextField
      label={label}
      value={value}
      error={error}
      onChangeText={onChange}
      onSubmitEditing={type === 'note' ? undefined : onSubmit}
      {...KEYBOARDS[type]}
      {...secret}
    />
  );
}
