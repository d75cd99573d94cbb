import type * as Phone from './photo'

// In a browser the picture comes as a data URL.
export const takePhoto: typeof Phone.takePhoto = async (camera) => {
  const { uri } = await camera.takePictureAsync({ imageType: 'jpg', quality: 0.7 })
  return uri.slice(uri.indexOf(',') + 1)
}
