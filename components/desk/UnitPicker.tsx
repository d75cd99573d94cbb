import { useState } from 'react'
import type { ReactElement } from 'react'

import { View } from 'react-native'

import { Card } from '@/components/common/Card'
import { Chip } from '@/components/common/Chip'
import { Field } from '@/components/common/Field'
import { Labelled } from '@/components/common/Labelled'
import { Loaded } from '@/components/common/ReadState'
import { Row } from '@/components/common/Row'
import { Text } from '@/components/common/Text'
import type { Unit } from '@/domain/contracts/people'
import { useUnitSearch } from '@/hooks/desk'

const MAX_SEARCH_LENGTH = 100

export const namesLivingIn = ({ households }: Unit): string[] =>
  households
    .filter(({ livesElsewhere }) => !livesElsewhere)
    .flatMap(({ people }) => people.map(({ name }) => name))

const residentsOf = (unit: Unit): string =>
  namesLivingIn(unit).join(', ') || 'Nobody is registered here'

type Props = {
  label?: string
  value: Unit | null
  onChange: (unit: Unit | null) => void
  firstSearch?: string
  error?: string
  autoFocus?: boolean
}

function Search({
  onChange,
  firstSearch = '',
  label = 'Unit or name',
  ...field
}: Omit<Props, 'value'>): ReactElement {
  const [typed, setTyped] = useState(firstSearch)
  const search = typed.trim()
  const found = useUnitSearch(search)

  /** Return takes the one match, or the unit with exactly that number, even before the list shows. */
  async function takeMatch(): Promise<void> {
    if (!search) return
    const units = (found.data ?? (await found.refetch()).data)?.items ?? []
    const match =
      units.length === 1
        ? units[0]
        : units.find(({ number }) => number.toLowerCase() === search.toLowerCase())
    if (match) onChange(match)
  }
  return (
    <View>
      <Field
        {...field}
        label={label}
        icon="search-outline"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={takeMatch}
        maxLength={MAX_SEARCH_LENGTH}
        autoCorrect={false}
        returnKeyType="search"
      />
      {search !== '' && (
        <Loaded read={found}>
          {({ items, next }) => (
            <>
              {items.map((unit) => (
                <Row
                  key={unit.id}
                  title={`Unit ${unit.number}`}
                  detail={residentsOf(unit)}
                  onPress={() => onChange(unit)}
                />
              ))}
              {(next || items.length === 0) && (
                <Text variant="detail" className="pt-2">
                  {next
                    ? 'Keep typing to narrow it down.'
                    : 'No unit or name matches. Check the spelling.'}
                </Text>
              )}
            </>
          )}
        </Loaded>
      )}
    </View>
  )
}

/** Finds a unit by its number or by a resident's name. */
export function UnitPicker({ value, ...search }: Props): ReactElement {
  if (!value) return <Search {...search} />
  return (
    <Labelled error={search.error}>
      <Card className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="lead">Unit {value.number}</Text>
          <Text variant="detail">{residentsOf(value)}</Text>
        </View>
        <Chip label="Change" spokenLabel="Change the unit" onPress={() => search.onChange(null)} />
      </Card>
    </Labelled>
  )
}
