import { expo, installApp, step } from './setup.js';

// The phones' JavaScript bundles, which catch an import that only a browser accepts. Hermes's compiler, which
// would turn them into bytecode, does not run on Arm Linux.
installApp();
for (const platform of ['android', 'ios']) {
  step(
    `Exporting the ${platform} bundle…`,
    ...expo('export', '--platform', platform, '--no-bytecode', '--output-dir', `../build/${platform}`),
  );
}
