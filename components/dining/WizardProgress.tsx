import type { ReactElement } from 'react'

import { View } from 'react-native'

import StepIndicator from 'react-native-step-indicator'

import { colors } from '@/constants/theme'
import { changeCart, nextStep, wizardSteps } from '@/hooks/cart'
import type { Cart } from '@/hooks/cart'

const look = {
  stepIndicatorSize: 26,
  currentStepIndicatorSize: 30,
  separatorStrokeWidth: 2,
  currentStepStrokeWidth: 2,
  stepStrokeCurrentColor: colors.slate,
  separatorFinishedColor: colors.slate,
  separatorUnFinishedColor: colors.hairline,
  stepIndicatorFinishedColor: colors.slate,
  stepIndicatorUnFinishedColor: colors.card,
  stepIndicatorLabelFontSize: 13,
  stepIndicatorLabelCurrentColor: colors.slate,
  stepIndicatorLabelUnFinishedColor: colors.muted,
  labelColor: colors.muted,
  currentStepLabelColor: colors.slate
}
const labels = [...wizardSteps]

/** A tap goes to any step whose earlier questions are answered. */
export function WizardProgress({ draft }: { draft: Cart }): ReactElement {
  const position = wizardSteps.indexOf(draft.step)
  function jump(to: number): void {
    if (to <= wizardSteps.indexOf(nextStep(draft))) changeCart({ step: wizardSteps[to] })
  }
  return (
    <View
      role="group"
      aria-label={`Step ${position + 1} of ${labels.length}: ${draft.step}`}
      className="border-b border-hairline bg-white pb-1 pt-3">
      <StepIndicator
        stepCount={labels.length}
        labels={labels}
        currentPosition={position}
        customStyles={look}
        onPress={jump}
      />
    </View>
  )
}
