export { default } from '../../features/settings/components/PinSetupScreen';
