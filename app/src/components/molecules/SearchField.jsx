import { useEffect, useState } from 'react';
import { TextField } from '../atoms/TextField.jsx';

const PAUSE_MS = 250;

/** A search box that reports its text once the typing pauses. */
export function SearchField({ label, onSearch, ...props }) {
  const [text, setText] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => onSearch(text.trim()), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text, onSearch]);

  return (
    <TextField
      label={label}
      value={text}
      onChangeText={setText}
      maxLength={200}
      autoCorrect={false}
      enterKeyHint="search"
      {...props}
    />
  );
}
