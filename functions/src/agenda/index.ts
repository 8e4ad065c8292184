export { deleteEvent } from './deleteEvent';
export { saveEvent } from './saveEvent';
