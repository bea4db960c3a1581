export { default } from '../../features/subscription/components/PrivacyScreen';
