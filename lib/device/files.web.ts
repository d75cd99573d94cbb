import type * as Phone from './files'

export const saveFile: typeof Phone.saveFile = async ({ name, mediaType, content }) => {
  const href = URL.createObjectURL(new Blob([content], { type: mediaType }))
  Object.assign(document.createElement('a'), { href, download: name }).click()
  URL.revokeObjectURL(href)
}
