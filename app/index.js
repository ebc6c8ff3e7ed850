import 'intl-pluralrules';
import { registerRootComponent } from 'expo';
import App from './App.js';
import { receiveFixes } from './src/services/device/location';
import { recordFixes, restore } from './src/stores/signIn.js';

receiveFixes(recordFixes);
// Storage is read while the screens load, and often before the first of them is drawn.
restore();
registerRootComponent(App);
