import { File, Paths } from 'expo-file-system'
import * as Sharing from 'expo-sharing'

export type Download = {
  name: string
  mediaType: string
  content: string | Uint8Array<ArrayBuffer>
}

/** Hands a file to the user: by the share sheet on a phone, as a download in a browser. */
export async function saveFile({ name, mediaType, content }: Download): Promise<void> {
  const file = new File(Paths.cache, name.replace(/[^\w.-]+/g, '-'))
  file.create({ overwrite: true })
  file.write(content)
  await Sharing.shareAsync(file.uri, { mimeType: mediaType })
}
