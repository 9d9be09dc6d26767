import {createContext} from 'react';
import type {DeviceServices} from '../device/deviceServices';
import {useRequiredContext} from '../hooks/useRequiredContext';

export const DeviceContext = createContext<DeviceServices | null>(null);

export function useDevice(): DeviceServices {
  return useRequiredContext(DeviceContext, 'DeviceContext');
}
