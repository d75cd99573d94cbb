export { Unbuilt as NewPassScreen } from '@/components/unbuilt'
export { Unbuilt as IssueKeycardScreen } from '@/components/unbuilt'
export { Unbuilt as AccessScreen } from '@/components/unbuilt'
