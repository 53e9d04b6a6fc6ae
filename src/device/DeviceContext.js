import { createContext, useContext } from 'react';

/** Carries the `device` that the entry point passed to <App>. */
export const DeviceContext = createContext(null);

/** @returns {import('./index').Device} */
export function useDevice() {
  return useContext(DeviceContext);
}
