export { default } from '../../features/settings/components/ImportScreen';
