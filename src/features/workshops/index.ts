export { WorkshopSlotsPane } from './components/WorkshopSlotsPane';
export { WorkshopsRow } from './components/WorkshopsRow';
