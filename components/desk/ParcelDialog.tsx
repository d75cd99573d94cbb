import { useState } from 'react'
import type { ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { Dialog } from '@/components/common/Dialog'
import { Facts } from '@/components/common/Facts'
import { FormDialog } from '@/components/common/FormDialog'
import { parcelPresenter } from '@/components/diary/kinds/parcel'
import { PrivatePhoto } from '@/components/diary/PrivatePhoto'
import { intakeInput } from '@/domain/contracts/parcels'
import type { Parcel } from '@/domain/contracts/parcels'
import { useViewpoint } from '@/hooks/clock'
import { correctUnit } from '@/hooks/desk'
import { useSubmit } from '@/hooks/forms'
import { toast } from '@/lib/toast'
import { momentLabel } from '@/utils/when'

import { parcelName } from './DeskParcelRow'
import { UnitPicker } from './UnitPicker'
import { useUnitField } from './useUnitField'

type Props = { parcel: Parcel; onClose: () => void }

function WrongUnit({ parcel, onClose }: Props): ReactElement {
  const form = useSubmit({
    schema: intakeInput.pick({ unitId: true }),
    defaults: { unitId: '' },
    send: ({ unitId }) => correctUnit(parcel.id, unitId),
    onDone({ unitNumber }) {
      toast({ title: `Now logged for unit ${unitNumber}` })
      onClose()
    }
  })
  const unit = useUnitField(form, 'unitId')
  return (
    <FormDialog
      form={form}
      title="Whose is it?"
      message={`It leaves the list of unit ${parcel.unitNumber}, and the right household is told.`}
      action="Correct the unit"
      onClose={onClose}>
      <UnitPicker {...unit} label="The right unit or name" autoFocus />
    </FormDialog>
  )
}

export function ParcelDialog({ parcel, onClose }: Props): ReactElement {
  const view = useViewpoint()
  const [isCorrecting, setCorrecting] = useState(false)
  if (isCorrecting) return <WrongUnit parcel={parcel} onClose={onClose} />
  return (
    <Dialog
      title={parcelName(parcel)}
      message={`Arrived: ${momentLabel(parcel.start, view)}`}
      onClose={onClose}>
      {parcel.photoUrl && <PrivatePhoto path={parcel.photoUrl} label="The parcel" />}
      <Facts facts={parcelPresenter.facts(parcel, view)} />
      <Button
        look="secondary"
        label="Wrong unit"
        className="mt-3"
        onPress={() => setCorrecting(true)}
      />
    </Dialog>
  )
}
