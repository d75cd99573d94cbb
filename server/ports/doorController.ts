export type DoorCommand = {
  accessPointId: string
  name: string
  kind: 'door' | 'elevator'
  floor: number | null
}

export type DoorController = {
  /** Resolves once the controller has answered, and rejects if it does not. Never retried. */
  open: (command: DoorCommand) => Promise<'opened' | 'refused'>
}

export const simulatedDoors: DoorController = { open: async () => 'opened' }
