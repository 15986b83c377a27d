// Before the router: the database opens while it loads, and the browser's Back reaches us first.
import './src/services/openEarly';
import './src/ui/browserQuirks';
import 'expo-router/entry';
