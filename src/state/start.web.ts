import { advisor } from './instance';

// A page has no background task. Starting now lets the verdict be worked out while screens load.
void advisor.refresh();
