export const MAX_CRASH_MESSAGE = 500
export const MAX_CRASH_STACK = 8000

const identifying: [RegExp, string][] = [
  // A stack frame's line and column follow the query, and are kept.
  [/(\b[a-z]{2,12}:\/\/[^\s?#]*|\/[\w.%-]*)[?#]\S*?(?=(?::\d+){0,2}\)?(?:\s|$))/gi, '$1'],
  [/\bBearer\s+\S+/gi, 'Bearer <token>'],
  [/[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/gi, '<id>'],
  // Safari writes a frame as name@file.js:1:2, which is no address.
  [/[\w.+-]{1,64}@(?![\w.-]+:\d)[\w-]+(?:\.[\w-]+)+/g, '<email>'],
  [/\+\d[\d ()-]{6,18}\d|\(?\b\d{3}\)?[ .-]?\d{3}[ .-]?\d{4}\b/g, '<phone>'],
  [/-?\b\d{1,3}\.\d{4,}\b/g, '<number>'],
  [/(?<![\w-])(?=[\w-]*\d)[\w-]{20,}(?![\w-]|\.js)|(?<![\w-])[\w-]{43}(?![\w-]|\.js)/g, '<token>'],
  [/[\0\p{Cs}]/gu, '']
]

/** Takes ids, tokens, contacts and positions out of an error's text, and cuts it to `max`. */
export const anonymise = (text: string, max: number): string =>
  identifying
    .reduce((rest, [pattern, standIn]) => rest.replace(pattern, standIn), text.slice(0, max * 2))
    .slice(0, max)
    .replace(/\p{Cs}$/u, '')
