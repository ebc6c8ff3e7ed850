import 'intl-pluralrules';
import { registerRootComponent } from 'expo';
import App from './App.js';
import { receiveFixes } from './src/services/device/location';
import { recordFixes } from './src/stores/signIn.js';

receiveFixes(recordFixes);
registerRootComponent(App);
