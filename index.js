// uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { AppRegistry, Appearance } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { NativeDatePicker } from './src/services/device/NativeDatePicker';
import { nativeFiles } from './src/services/device/nativeFiles';

const storage = createAsyncStorage('ohmward');

function PhoneApp() {
  return (
    <App
      storage={storage}
      DatePicker={NativeDatePicker}
      files={nativeFiles}
      setNativeColorScheme={Appearance.setColorScheme}
    />
  );
}

AppRegistry.registerComponent(appName, () => PhoneApp);
