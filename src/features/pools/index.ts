export { PoolMapPane } from './components/PoolMapPane';
