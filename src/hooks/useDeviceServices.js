import { createContext, useContext } from 'react';

export const DeviceServicesContext = createContext(null);

/** Returns `{ DatePicker, files, setNativeColorScheme }`, as the entry point passed them to App. */
export function useDeviceServices() {
  return useContext(DeviceServicesContext);
}
