export { assignWorkshopSlot } from './assignWorkshopSlot';
export { saveTicketChild } from './saveTicketChild';
export { saveWorkshop } from './saveWorkshop';
