export { default } from '../../features/dashboards/components/AddDashboardScreen';
