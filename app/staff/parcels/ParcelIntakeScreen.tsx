import { useState } from 'react'
import type { ReactElement } from 'react'

import { IntakeForm } from '@/components/desk/IntakeForm'
import type { Parcel } from '@/domain/contracts/parcels'

/** Each parcel gets a fresh form, at the top of the screen and with the search in focus. */
export function ParcelIntakeScreen(): ReactElement {
  const [logged, setLogged] = useState<Parcel[]>([])
  return (
    <IntakeForm
      key={logged.length}
      logged={logged}
      onLogged={(parcel) => setLogged([...logged, parcel])}
    />
  )
}
