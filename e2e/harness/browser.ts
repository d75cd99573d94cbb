import { execFileSync } from 'node:child_process'

export const browserOptions = {
  executablePath: process.env.CHROMIUM ?? execFileSync('which', ['chromium']).toString().trim(),
  args: ['--disable-background-networking', '--disable-component-update', '--disable-quic']
}

export const phone = {
  viewport: { width: 390, height: 844 },
  timezoneId: 'America/New_York',
  locale: 'en-US',
  hasTouch: true
}

/** What the web app has in storage after signing in. */
export function signedInState(origin: string, { accessToken, refreshToken, user, building }) {
  const stored = { tokens: { accessToken, refreshToken }, account: { user, building } }
  return {
    cookies: [],
    origins: [
      {
        origin,
        localStorage: Object.entries(stored).map(([name, value]) => ({
          name,
          value: JSON.stringify(value)
        }))
      }
    ]
  }
}
