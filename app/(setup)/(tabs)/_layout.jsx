export { default } from '../../../components/navigation/NavigationShell';
