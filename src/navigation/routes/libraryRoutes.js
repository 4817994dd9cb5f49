import { GlossaryScreen } from '../../screens/Glossary/GlossaryScreen';
import { GlossaryImportScreen } from '../../screens/GlossaryImport/GlossaryImportScreen';
import { HistoryScreen } from '../../screens/History/HistoryScreen';

export const libraryRoutes = [
  { name: 'History', component: HistoryScreen },
  { name: 'Glossary', component: GlossaryScreen },
  { name: 'GlossaryImport', component: GlossaryImportScreen },
];
