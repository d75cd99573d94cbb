import { useState } from 'react'
import type { ReactElement } from 'react'

import { View } from 'react-native'

import { Button } from '@/components/common/Button'
import { Chip } from '@/components/common/Chip'
import { ListScreen } from '@/components/common/ListScreen'
import { Text } from '@/components/common/Text'
import { DeskParcelRow } from '@/components/desk/DeskParcelRow'
import { ParcelDialog } from '@/components/desk/ParcelDialog'
import { ReleaseDialog } from '@/components/desk/ReleaseDialog'
import { namesLivingIn, UnitPicker } from '@/components/desk/UnitPicker'
import type { Parcel } from '@/domain/contracts/parcels'
import type { Unit } from '@/domain/contracts/people'
import { countOf } from '@/domain/rules/wording'
import { useViewpoint } from '@/hooks/clock'
import { useParcelsAtDesk } from '@/hooks/desk'
import { go } from '@/lib/navigation'

export function DeskParcelsScreen(): ReactElement {
  const view = useViewpoint()
  const [unit, setUnit] = useState<Unit | null>(null)
  const [ticked, setTicked] = useState<string[]>([])
  const [opened, setOpened] = useState<Parcel>()
  const [toRelease, setToRelease] = useState<Parcel[]>()
  const list = useParcelsAtDesk(unit?.id)
  const parcels = list.data ?? []
  const chosen = parcels.filter(({ id }) => ticked.includes(id))

  const toggle = (id: string): void =>
    setTicked((last) => (last.includes(id) ? last.filter((each) => each !== id) : [...last, id]))
  function showUnit(next: Unit | null): void {
    setUnit(next)
    setTicked([])
  }
  return (
    <>
      <ListScreen
        title="Parcels"
        list={list}
        header={
          <>
            <UnitPicker label="Find by unit or name" value={unit} onChange={showUnit} />
            <View className="min-h-11 flex-row flex-wrap items-center justify-between">
              <Text variant="section">At the desk</Text>
              {chosen.length > 0 ? (
                <Chip
                  label="Clear"
                  spokenLabel="Clear the selection"
                  onPress={() => setTicked([])}
                />
              ) : (
                unit &&
                parcels.length > 0 && (
                  <Chip label="Select all" onPress={() => setTicked(parcels.map(({ id }) => id))} />
                )
              )}
            </View>
          </>
        }
        empty={{
          icon: 'cube-outline',
          title: unit ? `Nothing for unit ${unit.number}` : 'The shelves are empty',
          detail: 'Parcels that you log wait here until they are collected.'
        }}
        footer={
          chosen.length > 0 ? (
            <Button
              label={`Release ${countOf(chosen.length, 'parcel')}`}
              icon="checkmark"
              onPress={() => setToRelease(chosen)}
            />
          ) : (
            <Button label="Log parcels" icon="add" onPress={() => go('ParcelIntake')} />
          )
        }
        renderItem={(parcel) => (
          <DeskParcelRow
            parcel={parcel}
            view={view}
            checked={ticked.includes(parcel.id)}
            onToggle={() => toggle(parcel.id)}
            onOpen={() => setOpened(parcel)}
          />
        )}
      />
      {opened && <ParcelDialog parcel={opened} onClose={() => setOpened(undefined)} />}
      {toRelease && (
        <ReleaseDialog
          parcels={toRelease}
          residents={unit ? namesLivingIn(unit) : []}
          onClose={() => setToRelease(undefined)}
        />
      )}
    </>
  )
}
