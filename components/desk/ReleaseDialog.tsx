import type { ReactElement } from 'react'

import { FormDialog } from '@/components/common/FormDialog'
import { Notice } from '@/components/common/Notice'
import { releaseInput } from '@/domain/contracts/parcels'
import type { Parcel } from '@/domain/contracts/parcels'
import { countOf, joinParts } from '@/domain/rules/wording'
import { releaseParcels } from '@/hooks/desk'
import { useSubmit } from '@/hooks/forms'
import { toast } from '@/lib/toast'

import { parcelName } from './DeskParcelRow'
import { SuggestedField } from './SuggestedField'

type Props = {
  parcels: Parcel[]
  /** Who is likely to collect, besides the addressees. */
  residents: string[]
  onClose: () => void
}

export function ReleaseDialog({ parcels, residents, onClose }: Props): ReactElement {
  const count = countOf(parcels.length, 'parcel')
  const form = useSubmit({
    schema: releaseInput.pick({ collectedBy: true }),
    defaults: { collectedBy: '' },
    send: ({ collectedBy }) => releaseParcels({ ids: parcels.map(({ id }) => id), collectedBy }),
    onDone() {
      toast({ title: `${count} released` })
      onClose()
    }
  })
  const lines = parcels.map((parcel) =>
    joinParts(parcelName(parcel), parcel.shelf && `Shelf ${parcel.shelf}`)
  )
  return (
    <FormDialog
      form={form}
      title={`Release ${count}`}
      message={lines.join('\n')}
      action="Release"
      onClose={onClose}>
      {new Set(parcels.map(({ unitId }) => unitId)).size > 1 && (
        <Notice message="These belong to different units." />
      )}
      <SuggestedField
        form={form}
        name="collectedBy"
        label="Collected by"
        suggestions={[...parcels.map(({ addressee }) => addressee), ...residents]}
      />
    </FormDialog>
  )
}
