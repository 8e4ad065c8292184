export { deleteAdventure } from './deleteAdventure';
export { saveAdventure } from './saveAdventure';
