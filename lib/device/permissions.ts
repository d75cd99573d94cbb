import { Camera } from 'expo-camera'
import * as Location from 'expo-location'

export type PermissionName = 'camera' | 'location'
export type PermissionState = 'granted' | 'denied' | 'undetermined'

const system = {
  camera: { read: Camera.getCameraPermissionsAsync, ask: Camera.requestCameraPermissionsAsync },
  location: {
    read: Location.getForegroundPermissionsAsync,
    ask: Location.requestForegroundPermissionsAsync
  }
}

export const readPermission = async (name: PermissionName): Promise<PermissionState> =>
  (await system[name].read()).status

/** Shows the system's prompt, if the system still will. */
export const askPermission = async (name: PermissionName): Promise<PermissionState> =>
  (await system[name].ask()).status
