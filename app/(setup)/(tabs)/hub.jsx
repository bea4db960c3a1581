export { default } from '../../../features/hub/components/HubScreen';
