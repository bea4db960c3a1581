export { default } from '../../features/settings/components/DiagnosticsScreen';
