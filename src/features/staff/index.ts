export { StaffRow } from './components/StaffRow';
