import { Asset } from 'expo-asset';
import wasm from 'zxing-wasm/reader/zxing_reader.wasm';

let loading = null;

/** Loads the QR decoder from our own server while there is a network. Left alone, it would ask a CDN. */
export function prepareDecoder() {
  loading ??= import('barcode-detector')
    .then(async ({ prepareZXingModule, purgeZXingModule }) => {
      purgeZXingModule();
      const { uri } = Asset.fromModule(wasm);
      await prepareZXingModule({ overrides: { locateFile: () => uri }, fireImmediately: true });
    })
    .catch(() => (loading = null));
  return loading;
}
