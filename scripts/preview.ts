import { serve } from './serve';

const port = Number(process.env.PORT ?? 4173);
void serve('dist', port).then(() => console.log(`The preview is at http://localhost:${port}`));
