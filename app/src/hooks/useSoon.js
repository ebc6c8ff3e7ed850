import { useEffect, useState } from 'react';
import { shallow } from 'zustand/shallow';

const BEHIND_MS = 200;

/** Part of a store's state, a moment behind it. It is for counters and lists that must not hold up a verdict. */
export function useSoon(store, select) {
  const [value, setValue] = useState(() => select(store.getState()));
  useEffect(() => {
    let timer = null;
    function follow() {
      timer = null;
      const next = select(store.getState());
      setValue((old) => (shallow(old, next) ? old : next));
    }
    const schedule = () => (timer ??= setTimeout(follow, BEHIND_MS));
    const unwatch = store.subscribe(schedule);
    schedule();
    return () => {
      clearTimeout(timer);
      unwatch();
    };
  }, [store, select]);
  return value;
}
