import type { ReactElement } from 'react'

import { View } from 'react-native'

import { Labelled } from '@/components/common/Labelled'
import { Row } from '@/components/common/Row'
import { Stepper } from '@/components/common/Stepper'
import { Tag } from '@/components/common/Tag'
import type { CateringOption } from '@/domain/contracts/reservations'
import { clashingIngredients } from '@/domain/rules/diet'
import { formatMoney } from '@/domain/rules/money'
import { useAccount } from '@/hooks/session'
import { confirm } from '@/lib/dialog'

const MAX_QTY = 200

type Line = { id: string; qty: number }
type Props = { options: CateringOption[]; value: Line[]; onChange: (lines: Line[]) => void }

export function Catering({ options, value, onChange }: Props): ReactElement {
  const { user, building } = useAccount()
  return (
    <Labelled label="Catering (optional)" hint="Charged to your household when the booking ends.">
      <View>
        {options.map(({ id, name, price, contains }) => {
          const qty = value.find((line) => line.id === id)?.qty ?? 0
          const clashes = clashingIngredients(contains, user.dietaryTags).join(', ')
          async function setQty(next: number): Promise<void> {
            const warning = {
              title: `${name} contains ${clashes}`,
              message: 'That does not fit your dietary preferences.',
              label: 'Add anyway'
            }
            if (clashes && qty === 0 && !(await confirm(warning))) return
            const others = value.filter((line) => line.id !== id)
            onChange(next > 0 ? [...others, { id, qty: next }] : others)
          }
          return (
            <Row
              key={id}
              title={name}
              detail={formatMoney(price, building)}
              trailing={<Stepper label={name} value={qty} max={MAX_QTY} onChange={setQty} />}>
              {clashes ? (
                <View className="-mt-2 pb-3">
                  <Tag warning label={`Contains ${clashes}`} />
                </View>
              ) : null}
            </Row>
          )
        })}
      </View>
    </Labelled>
  )
}
