export { default } from '../../features/home-server/components/HomeServerScreen';
