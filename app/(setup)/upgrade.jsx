export { default } from '../../features/subscription/components/UpgradeScreen';
