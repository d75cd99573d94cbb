import { useEffect } from 'react'

import type { AccessPoint } from '@/domain/contracts/doors'
import type { GateDevice, PairingInput, ScanInput, Verdict } from '@/domain/contracts/gate'
import { http } from '@/lib/api/http'
import { request } from '@/lib/api/request'
import { command, reportFailure } from '@/lib/command'
import { currentTokens, forgetSession, saveSession } from '@/lib/session'

import { useList, useRead } from './queries'
import type { PagedRead, Read } from './queries'

const PAIRING_CHECK_MS = 15_000

export const scanCode = (body: ScanInput): Promise<Verdict> => request('POST /gate/scan', { body })

/** A gate has no socket, so it keeps asking. Once it is unpaired, the refusal signs it out. */
export function usePairedDoor(): Read<AccessPoint> {
  const door = useRead('GET /gate/door', {})
  const { refetch } = door
  useEffect(() => {
    const timer = setInterval(refetch, PAIRING_CHECK_MS)
    return () => clearInterval(timer)
  }, [refetch])
  return door
}

export const useGateDevices = (): PagedRead<GateDevice> => useList('GET /gate/devices', {})

/** Swaps the manager's session on this device for one that can only scan. */
export async function becomeGate(body: PairingInput): Promise<void> {
  const gate = await request('POST /gate/pair', { body })
  const headers = { Authorization: `Bearer ${currentTokens()?.accessToken}` }
  // Forgotten first: a live socket would take the end of its session as a sign-out of the gate.
  await forgetSession()
  await http.post('/auth/sign-out', {}, { headers }).catch(reportFailure)
  await saveSession(gate)
}

export const unpairGate = ({ id, name }: GateDevice): Promise<unknown> =>
  command(
    () => request('DELETE /gate/devices/:id', { params: { id } }),
    () => ({ title: `${name} unpaired` })
  )
