export { CameraView as ScannerView } from 'expo-camera'
