export { handleWebsiteEvent } from './handleWebsiteEvent';
