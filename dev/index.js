import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { AppRegistry } from 'react-native';
import { App } from '../App';
import { name as appName } from '../app.json';
import { getCollectionKey } from '../src/services/storedFormat';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserFiles } from './browserFiles';
import { createDemoData } from './demoData';
import { replaceUserData } from './replaceUserData';

// In a browser, AsyncStorage uses IndexedDB.
const storage = createAsyncStorage('ohmward');

function setPageColorScheme(scheme) {
  document.documentElement.style.colorScheme =
    scheme === 'unspecified' ? 'light dark' : scheme;
}

function PreviewApp() {
  return (
    <App
      storage={storage}
      DatePicker={BrowserDatePicker}
      files={browserFiles}
      setNativeColorScheme={setPageColorScheme}
    />
  );
}

/** The app reports the damage after a reload. */
window.corruptCollection = name => storage.setItem(getCollectionKey(name), '{');

/** Takes the options of createDemoData. The app shows the data after a reload. */
window.loadDemoData = options =>
  replaceUserData(storage, createDemoData(options));

document
  .getElementById('load-demo-data')
  .addEventListener('click', async () => {
    await window.loadDemoData();
    window.location.reload();
  });

AppRegistry.registerComponent(appName, () => PreviewApp);
AppRegistry.runApplication(appName, {
  rootTag: document.getElementById('root'),
});
