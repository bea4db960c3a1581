export { default } from '../../../features/dashboards/components/list/DashboardListScreen';
