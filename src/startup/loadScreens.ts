// Sets up the loading of pieces.
import 'expo';

// A piece of its own: SQLite's worker can start, and answer, while this one is being fetched.
void import('./routerEntry');
