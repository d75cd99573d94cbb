export { Unbuilt as CallCarScreen } from '@/components/unbuilt'
