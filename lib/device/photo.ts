import type { CameraView } from 'expo-camera'

/** A JPEG in base64, compressed enough to send over a weak signal. */
export async function takePhoto(camera: CameraView): Promise<string> {
  const { base64 = '' } = await camera.takePictureAsync({ base64: true, quality: 0.3 })
  return base64
}
