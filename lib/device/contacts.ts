import { presentContactPickerAsync, requestPermissionsAsync } from 'expo-contacts/legacy'

type Picked = { name: string; phone: string }

/** Resolves with null if the picker is closed. A browser has no picker. */
export const pickContact: (() => Promise<Picked | 'denied' | null>) | null = async () => {
  if (!(await requestPermissionsAsync()).granted) return 'denied'
  const contact = await presentContactPickerAsync()
  if (!contact) return null
  // The iOS picker can leave out the full name.
  return {
    name: contact.name || [contact.firstName, contact.lastName].filter(Boolean).join(' '),
    phone: contact.phoneNumbers?.[0]?.number ?? ''
  }
}
