export { AgendaEditorPane } from './components/AgendaEditorPane';
export { AgendaPane } from './components/AgendaPane';
export { NextEventCard } from './components/NextEventCard';
