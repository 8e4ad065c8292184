export { selectChild } from './children';
export {
  SelectedChildContext,
  useChildren,
  useSelectedChild,
  useSelectedChildQuery,
} from './hooks/useChildren';
export { ChildrenRow } from './components/ChildrenRow';
export { ChildSwitcher } from './components/ChildSwitcher';
export { formatAge, formatChildAge } from './formatChildAge';
