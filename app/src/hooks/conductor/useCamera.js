import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';
import { cameraAccess, openPhoneSettings } from '../../services/device/camera.js';
import { useOnScreen } from '../useOnScreen.js';

/** The camera while its screen is shown. `state` is "waiting", "granted", "refused", "blocked" or "missing". */
export function useCamera() {
  const onScreen = useOnScreen();
  const [state, setState] = useState('waiting');
  const [torch, setTorch] = useState(false);
  const look = useCallback((ask) => cameraAccess({ ask }).then(setState, () => setState('missing')), []);

  useFocusEffect(
    useCallback(() => {
      look(true);
      // The user may come back from allowing it in the phone's settings.
      const subscription = AppState.addEventListener('change', (next) => next === 'active' && look(false));
      return () => {
        subscription.remove();
        setTorch(false);
      };
    }, [look]),
  );

  return {
    state: onScreen ? state : 'waiting',
    torch,
    toggleTorch: () => setTorch(!torch),
    onBroken: useCallback(() => setState('missing'), []),
    mend: state === 'blocked' ? openPhoneSettings : () => look(true),
  };
}
