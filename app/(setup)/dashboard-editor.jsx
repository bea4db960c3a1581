export { default } from '../../features/dashboards/components/editor/DashboardEditorScreen';
