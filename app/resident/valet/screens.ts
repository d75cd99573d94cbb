export { CallCarScreen } from './CallCarScreen'
