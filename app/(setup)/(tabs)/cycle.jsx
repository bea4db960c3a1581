export { default } from '../../../features/cycle/components/CycleEditorScreen';
