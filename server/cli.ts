import { serve } from './commands/serve';
import { readSettings } from './settings';

serve(readSettings(process.env)).catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
});
