export { BeadChain } from './components/BeadChain';
