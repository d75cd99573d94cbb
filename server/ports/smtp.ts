import nodemailer from 'nodemailer'
import type { Transporter } from 'nodemailer'

import type { BuildingSettings } from '@/server/settings'

const TIME_LIMIT_MS = 10_000
const IMPLICIT_TLS_PORT = 465

function transportFor(settings: BuildingSettings, timeLimitMs: number): Transporter {
  const security =
    settings.SMTP_SECURITY ?? (settings.SMTP_PORT === IMPLICIT_TLS_PORT ? 'tls' : 'starttls')
  return nodemailer.createTransport({
    host: settings.SMTP_HOST,
    port: settings.SMTP_PORT,
    secure: security === 'tls',
    requireTLS: security === 'starttls',
    ignoreTLS: security === 'none',
    auth: settings.SMTP_USER
      ? { user: settings.SMTP_USER, pass: settings.SMTP_PASSWORD }
      : undefined,
    dnsTimeout: timeLimitMs,
    connectionTimeout: timeLimitMs,
    greetingTimeout: timeLimitMs,
    socketTimeout: timeLimitMs
  })
}

/** Connects and signs in, and sends nothing. */
export async function checkSmtp(settings: BuildingSettings): Promise<void> {
  await transportFor(settings, TIME_LIMIT_MS).verify()
}

export function smtpMailer(
  settings: BuildingSettings,
  senderName: string,
  timeLimitMs = TIME_LIMIT_MS
): (mail: { to: string; subject: string; text: string }) => Promise<void> {
  const transport = transportFor(settings, timeLimitMs)
  return async ({ to, subject, text }) => {
    // As an object, the address is never read as a list.
    await transport.sendMail({
      from: { name: senderName, address: settings.SMTP_FROM ?? '' },
      to: { name: '', address: to },
      subject,
      text
    })
  }
}
